import type { Candle } from '@sft/contract';
import type { ColorName } from '@sft/tokens';
import { useMemo } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Figure } from '@/components/ui';
import { usePalette } from '@/theme';
import { FadingLine } from './FadingLine';
import type { Point } from './plot';
import { barAt, layOutPrices, type ChartView } from './price-geometry';
import { useWidth } from './use-width';

export interface PriceLevel {
  price: string;
  color: ColorName;
}

interface PriceChartProps {
  candles: readonly Candle[];
  view: ChartView;
  /** Dashed lines, such as the previous close. */
  levels: readonly PriceLevel[];
  color: ColorName;
  /** The candle under the crosshair. */
  picked: number | null;
  onPick: (index: number | null) => void;
  /** Writes the highest and lowest price. */
  format: (price: string) => string;
  /** Read aloud in place of the picture. */
  label: string;
}

export const PRICE_CHART_HEIGHT = 240;
export const LEVEL_DASHES = '3 4';

const toBar = (candle: Candle) => ({
  open: Number(candle.open),
  high: Number(candle.high),
  low: Number(candle.low),
  close: Number(candle.close),
  volume: Number(candle.volume),
});

export function PriceChart(props: PriceChartProps) {
  const { candles, view, levels, color, picked, onPick, format, label } = props;
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const height = PRICE_CHART_HEIGHT;
  const chart = useMemo(
    () =>
      layOutPrices({
        bars: candles.map(toBar),
        levels: levels.map((level) => Number(level.price)),
        view,
        width,
        height,
      }),
    [candles, levels, view, width, height],
  );

  const pick = ({ nativeEvent }: GestureResponderEvent) =>
    onPick(barAt(nativeEvent.locationX, width, candles.length));
  const crosshair = picked === null ? undefined : chart?.closes[picked];
  const high = chart && candles[chart.highest.index]?.[view === 'line' ? 'close' : 'high'];
  const low = chart && candles[chart.lowest.index]?.[view === 'line' ? 'close' : 'low'];

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="price-chart"
      className="select-none"
      style={{ height }}
      onLayout={onLayout}
      // The page's scroll view takes the touch over as soon as it moves up or down.
      onStartShouldSetResponder={() => chart !== undefined}
      onResponderGrant={pick}
      onResponderMove={pick}
      onResponderRelease={() => onPick(null)}
      onResponderTerminate={() => onPick(null)}
    >
      {chart && (
        // A touch must land on the chart itself, for its position to be measured from the chart's edge.
        <View style={{ pointerEvents: 'none' }}>
          <Svg width={width} height={height}>
            <Path d={chart.volume} fill={palette.edge} fillOpacity={0.3} />
            {levels.map(({ color: stroke }, index) => {
              const y = chart.levelRows[index];
              return y === undefined ? null : (
                <Line
                  key={stroke}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={palette[stroke]}
                  strokeDasharray={LEVEL_DASHES}
                />
              );
            })}
            {view === 'line' ? (
              <FadingLine line={chart.line} area={chart.area} color={palette[color]} />
            ) : (
              <>
                <Path d={chart.risingCandles} fill={palette.gain} />
                <Path d={chart.fallingCandles} fill={palette.loss} />
              </>
            )}
            {crosshair && <Crosshair at={crosshair} width={width} color={palette[color]} />}
          </Svg>
          {high && low && high !== low ? (
            <>
              <PriceMark
                price={format(high)}
                x={chart.highest.x}
                top={chart.highest.y - 22}
                of={width}
              />
              <PriceMark
                price={format(low)}
                x={chart.lowest.x}
                top={chart.lowest.y + 2}
                of={width}
              />
            </>
          ) : null}
        </View>
      )}
    </View>
  );
}

function Crosshair({ at, width, color }: { at: Point; width: number; color: string }) {
  const palette = usePalette();
  return (
    <>
      <Line x1={at.x} x2={at.x} y2={PRICE_CHART_HEIGHT} stroke={palette.edge} />
      <Line x2={width} y1={at.y} y2={at.y} stroke={palette.edge} strokeOpacity={0.4} />
      <Circle cx={at.x} cy={at.y} r={5} fill={color} stroke={palette.page} strokeWidth={2} />
    </>
  );
}

const MARK_MARGIN = 16;

/** Runs from its point toward the middle of the chart, so that it never leaves the screen. */
function PriceMark(props: { price: string; x: number; top: number; of: number }) {
  const { price, x, top, of: width } = props;
  const inset = Math.max(Math.min(x, width - x) - MARK_MARGIN, MARK_MARGIN);
  return (
    <Figure
      size="note"
      tone="ink-quiet"
      allowFontScaling={false}
      className="absolute"
      style={x < width / 2 ? { top, left: inset } : { top, right: inset }}
    >
      {price}
    </Figure>
  );
}
