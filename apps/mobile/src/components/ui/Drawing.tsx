import type { Palette } from '@sft/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/theme';

const drawings = {
  portfolio: ({ brand, page }) => (
    <>
      <Path d="M104 36a40 40 0 1 0 40 40h-40z" fill={page} />
      <Path d="M114 26a40 40 0 0 1 40 40h-40z" fill={brand} />
      <Path d="M104 76l-28 28" />
    </>
  ),
  watchlist: ({ brand, page }) => (
    <>
      <Rect x={58} y={46} width={100} height={62} rx={12} fill={page} />
      <Path d="M72 92l16-16 12 9 18-19 12 8" />
      <Path
        d="M154 24l6.5 13.2 14.5 2.1-10.5 10.2 2.5 14.5-13-6.8-13 6.8 2.5-14.5-10.5-10.2 14.5-2.1z"
        fill={brand}
      />
    </>
  ),
  search: ({ brand, page }) => (
    <>
      <Circle cx={102} cy={64} r={32} fill={page} />
      <Path d="M125 87l25 25" strokeWidth={8} />
      <Path d="M85 72l11-11 9 7 14-15" stroke={brand} strokeWidth={4} />
    </>
  ),
  orders: ({ brand, page }) => (
    <>
      <Path
        d="M76 36a8 8 0 0 1 8-8h52a8 8 0 0 1 8 8v78l-11-7-12 7-11-7-11 7-12-7-11 7z"
        fill={page}
      />
      <Path d="M90 50h40M90 65h40M90 80h20" />
      <Circle cx={146} cy={90} r={17} fill={brand} />
      <Path d="M139 90l5 5 9-10" stroke={page} />
    </>
  ),
  plans: ({ brand, page }) => (
    <>
      <Rect x={66} y={84} width={24} height={26} rx={6} fill={page} />
      <Rect x={98} y={66} width={24} height={44} rx={6} fill={page} />
      <Rect x={130} y={42} width={24} height={68} rx={6} fill={brand} />
      <Path d="M68 66c18-4 34-16 44-32m-13 2l13-2 2 13" />
    </>
  ),
  inbox: ({ brand, page }) => (
    <>
      <Path d="M98 100a12 12 0 0 0 24 0" fill={page} />
      <Path d="M76 100c6-8 8-20 8-38a26 26 0 0 1 52 0c0 18 2 30 8 38z" fill={page} />
      <Circle cx={134} cy={42} r={11} fill={brand} />
    </>
  ),
  articles: ({ brand, page }) => (
    <>
      <Rect x={66} y={30} width={88} height={82} rx={12} fill={page} />
      <Rect x={80} y={44} width={26} height={26} rx={5} fill={brand} />
      <Path d="M118 49h22M118 65h22M80 84h60M80 97h36" />
    </>
  ),
  cash: ({ brand, page }) => (
    <>
      <Circle cx={102} cy={46} r={20} fill={brand} />
      <Rect x={62} y={48} width={94} height={62} rx={12} fill={page} />
      <Path d="M160 68h-24a11 11 0 0 0 0 22h24z" fill={page} />
      <Path d="M137 79h1" strokeWidth={5} />
    </>
  ),
  problem: ({ brand, page }) => (
    <>
      <Path d="M82 100a22 22 0 0 1-2-44 30 30 0 0 1 58-2 23 23 0 0 1 0 46z" fill={page} />
      <Path d="M109 56v17m0 12v1" stroke={brand} strokeWidth={6} />
    </>
  ),
} satisfies Record<string, (palette: Palette) => ReactNode>;

export type DrawingName = keyof typeof drawings;

export function Drawing({ name }: { name: DrawingName }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={220} height={140} viewBox="0 0 220 140">
        <Circle cx={110} cy={70} r={66} fill={palette.well} />
        <G
          fill="none"
          stroke={palette.ink}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {drawings[name](palette)}
        </G>
      </Svg>
    </View>
  );
}
