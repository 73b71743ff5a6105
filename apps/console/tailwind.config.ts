import { paletteVariables, tailwindPreset } from '@sft/tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

export default {
  content: { relative: true, files: ['index.html', 'src/**/*.tsx'] },
  presets: [tailwindPreset],
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': paletteVariables('light'),
        '@media (prefers-color-scheme: dark)': { ':root': paletteVariables('dark') },
      }),
    ),
  ],
} satisfies Config;
