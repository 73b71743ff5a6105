import { typeScale } from '@sft/tokens';
import { clsx } from 'clsx';
import { useState } from 'react';
import { Text as NativeText, useWindowDimensions, View, type TextProps } from 'react-native';
import { toneClasses, type Tone } from './Text';

const sizes = {
  hero: 'font-figure-strong text-figure-hero',
  price: 'font-figure-strong text-figure-price',
  key: 'font-figure text-figure-key',
  tile: 'font-figure-strong text-figure-tile',
  row: 'font-figure text-figure-row',
  note: 'font-figure text-figure-note',
};

/** Geist Mono's cell is 0.6 em; the rest is room for rounding. */
const CELL_EM = 0.62;
const MAX_FONT_SCALE = 1.4;

export interface FigureProps extends Omit<TextProps, 'children'> {
  children: string;
  size?: keyof typeof sizes;
  tone?: Tone;
  /** Takes the parent's whole width, and shrinks the figure until it fits. */
  fit?: boolean;
}

export function Figure({ fit, ...props }: FigureProps) {
  return fit ? <FittedFigure {...props} /> : <PlainFigure {...props} />;
}

function PlainFigure({ size = 'row', tone = 'ink', className, ...rest }: FigureProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(sizes[size], toneClasses[tone], className)}
      {...rest}
    />
  );
}

// `adjustsFontSizeToFit` does nothing on the web, and a mono's width is known without measuring.
function FittedFigure({ size = 'row', style, ...rest }: FigureProps) {
  const [width, setWidth] = useState(Infinity);
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [fullSize, lineHeight] = typeScale[`figure-${size}`];
  const fontSize = Math.min(fullSize * scale, width / (rest.children.length * CELL_EM));
  return (
    <View
      className="self-stretch"
      // A hidden screen is laid out at no width.
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      <PlainFigure
        size={size}
        numberOfLines={1}
        allowFontScaling={false}
        style={[{ fontSize, lineHeight: lineHeight * scale }, style]}
        {...rest}
      />
    </View>
  );
}
