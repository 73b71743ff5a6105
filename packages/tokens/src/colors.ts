const light = {
  page: '#ffffff',
  well: '#f2f2f2',
  raised: '#ffffff',
  rule: '#ececec',
  edge: '#848281',
  ink: '#343433',
  'ink-soft': '#474645',
  'ink-quiet': '#706e6e',
  action: '#121212',
  'on-action': '#ffffff',
  brand: '#ff3e00',
  'brand-ink': '#d03300',
  gain: '#00802e',
  loss: '#d62431',
  caution: '#966500',
  link: '#0070c7',
  'brand-wash': '#fff1ec',
  'gain-wash': '#ebfbf0',
  'loss-wash': '#ffeeef',
  'caution-wash': '#fcf6eb',
  'link-wash': '#ebf6ff',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  page: '#0a0a0a',
  well: '#1a1918',
  raised: '#121111',
  rule: '#282624',
  edge: '#848281',
  ink: '#f5f5f5',
  'ink-soft': '#c6c6c6',
  'ink-quiet': '#a3a1a0',
  action: '#f5f5f5',
  'on-action': '#121212',
  brand: '#ff3e00',
  'brand-ink': '#ff5c26',
  gain: '#00ca48',
  loss: '#ff5c67',
  caution: '#ffbb26',
  link: '#2ea3ff',
  'brand-wash': '#2c140b',
  'gain-wash': '#0c2415',
  'loss-wash': '#2e1316',
  'caution-wash': '#2b210c',
  'link-wash': '#0d2030',
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** Chart slices. Each keeps a contrast of 3 against the page in both schemes. */
export const sliceColors = [
  '#ff3e00',
  '#0086fc',
  '#9f4fff',
  '#0a7a3b',
  '#b87c00',
  '#e83e8c',
  '#008c96',
  '#5b68d8',
  '#848281',
] as const;

export function rgbChannels(hex: string): number[] {
  return [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
}

/** The CSS variables behind the preset's colour classes. Setting them on an element themes its subtree. */
export function paletteVariables(scheme: ColorScheme): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, hex]) => [
      `--color-${name}`,
      rgbChannels(hex).join(' '),
    ]),
  );
}
