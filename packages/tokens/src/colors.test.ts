import { describe, expect, it } from 'vitest';
import { palettes, rgbChannels, sliceColors } from './colors';

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = rgbChannels(hex)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const palette = palettes[scheme];

  it.each([
    'ink',
    'ink-soft',
    'ink-quiet',
    'brand-ink',
    'gain',
    'loss',
    'caution',
    'link',
  ] as const)('keeps %s readable on every ground', (ink) => {
    for (const ground of [palette.page, palette.well, palette.raised]) {
      expect(contrast(palette[ink], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(['gain', 'loss', 'caution', 'link'] as const)('keeps %s readable on its wash', (ink) => {
    expect(contrast(palette[ink], palette[`${ink}-wash`])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['action', 'brand-ink', 'gain', 'loss'] as const)(
    'keeps a label readable on %s',
    (fill) => {
      expect(contrast(palette['on-action'], palette[fill])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('keeps outlines and chart slices visible', () => {
    for (const color of [palette.edge, ...sliceColors]) {
      expect(contrast(color, palette.page)).toBeGreaterThanOrEqual(3);
    }
  });
});
