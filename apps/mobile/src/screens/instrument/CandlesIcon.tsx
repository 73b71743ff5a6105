import type { ComponentProps } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { IconGlyph } from '@/components/ui';

const CANDLES = 'M80 56v40M56 96h48v88H56zM80 184v40M176 32v32M152 64h48v80h-48zM176 144v48';

/** Phosphor has no candlesticks; this follows its grid and stroke. */
export function CandlesIcon({ color, size }: ComponentProps<IconGlyph>) {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256">
      <Path
        d={CANDLES}
        fill="none"
        stroke={color}
        strokeWidth={16}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
