// Prints the app's classes as NativeWind compiles them for the phone named in NATIVEWIND_OS.
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwind = require('tailwindcss');

postcss([tailwind('tailwind.config.js')])
  .process('@tailwind base; @tailwind utilities;', { from: undefined })
  .then(({ css }) => {
    const options = { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] };
    console.log(JSON.stringify(cssToReactNativeRuntime(css, options)));
  });
