export { palettes, paletteVariables, sliceColors } from './colors';
export type { ColorName, ColorScheme, Palette } from './colors';
export { durationsMs, fontFamilies, radii, spacing, typeScale } from './scales';
export { tailwindPreset } from './tailwind-preset';
