const { tailwindPreset } = require('@sft/tokens');

module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: tailwindPreset.theme,
};
