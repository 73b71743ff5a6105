export { ThemeScope, usePalette, useScheme } from './ThemeScope';
