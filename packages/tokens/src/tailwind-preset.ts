import { palettes } from './colors';
import { fontFamilies, radii, spacing, typeScale } from './scales';

function mapValues<From, To>(
  source: Record<string, From>,
  convert: (value: From, name: string) => To,
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(source).map(([name, value]) => [name, convert(value, name)]),
  );
}

const px = (points: number) => `${points}px`;
const rem = (points: number) => `${points / 16}rem`;

const gridSteps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 18, 20, 24, 28, 32, 36, 40,
  44, 48, 52, 56, 60, 64, 72, 80, 96,
];

/** Type is in rem and everything else in px, so that a browser's text size acts as a phone's does. */
export const tailwindPreset = {
  theme: {
    extend: {
      colors: mapValues(palettes.light, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
      fontFamily: mapValues(fontFamilies, (family) => [family]),
      fontSize: mapValues(typeScale, ([size, lineHeight]): [string, string] => [
        rem(size),
        rem(lineHeight),
      ]),
      spacing: {
        ...Object.fromEntries(gridSteps.map((step) => [step, px(step * 4)])),
        ...mapValues(spacing, px),
      },
      borderRadius: mapValues(radii, px),
    },
  },
};
