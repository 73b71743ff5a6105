/** Size and line height in points. Words keep a line height of 1.5, or stacked Thai marks are clipped. */
export const typeScale = {
  title: [32, 48],
  'sheet-title': [23, 35],
  section: [18, 28],
  row: [15, 24],
  prose: [15, 24],
  note: [13, 20],
  fine: [12, 18],
  'figure-hero': [40, 48],
  'figure-price': [32, 40],
  'figure-key': [30, 36],
  'figure-tile': [20, 28],
  'figure-row': [15, 24],
  'figure-note': [13, 20],
} as const;

export const fontFamilies = {
  body: 'Anuphan_400Regular',
  'body-medium': 'Anuphan_500Medium',
  'body-strong': 'Anuphan_600SemiBold',
  figure: 'GeistMono_500Medium',
  'figure-strong': 'GeistMono_600SemiBold',
} as const;

export const spacing = {
  gutter: 16,
  item: 12,
  section: 32,
  tap: 44,
} as const;

export const radii = { field: 10, panel: 17, sheet: 24, pill: 999 } as const;

export const durationsMs = { press: 140, enter: 220, exit: 160, pulse: 700 } as const;
