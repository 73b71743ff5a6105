import { areaPath, boxPath, extentOf, linePath, verticalScale, type Point } from './plot';

/** Floats, because they only ever become pixels. Figures shown as text come from the decimals. */
interface Bar {
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

export type ChartView = 'line' | 'candles';

interface PriceGeometry {
  closes: Point[];
  line: string;
  area: string;
  risingCandles: string;
  fallingCandles: string;
  volume: string;
  /** The row of each level, or undefined for one too far from the prices to draw. */
  levelRows: (number | undefined)[];
  highest: { index: number } & Point;
  lowest: { index: number } & Point;
}

interface PriceLayout {
  bars: readonly Bar[];
  view: ChartView;
  levels: readonly number[];
  width: number;
  height: number;
}

const LABEL_ROOM = 24;
const VOLUME_HEIGHT = 36;
const TALLEST_IN_MEDIANS = 4;
const WIDEST_CANDLE = 12;
/** A level may stretch the scale by this share of the price; further off it would flatten the line. */
const LEVEL_REACH = 0.03;

export function layOutPrices(layout: PriceLayout): PriceGeometry | undefined {
  const { bars, view, levels, width, height } = layout;
  if (bars.length === 0 || width <= 0) return undefined;

  const highs = bars.map((bar) => (view === 'line' ? bar.close : bar.high));
  const lows = bars.map((bar) => (view === 'line' ? bar.close : bar.low));
  const prices = extentOf([...highs, ...lows]);
  const reach = Math.max(prices.max - prices.min, prices.max * LEVEL_REACH);
  const isNear = (value: number) => value >= prices.min - reach && value <= prices.max + reach;

  const fullVolume = fullVolumeOf(bars);
  const floor = height - (fullVolume > 0 ? VOLUME_HEIGHT : 0);
  const bottom = floor - LABEL_ROOM;
  const nearValues = levels.filter(isNear);
  const yOf = verticalScale(extentOf([...highs, ...lows, ...nearValues]), LABEL_ROOM, bottom);

  const slot = width / bars.length;
  const xOf = (index: number) => (index + 0.5) * slot;
  const body = Math.min(Math.max(slot * 0.7, 0.5), WIDEST_CANDLE);
  const closes = bars.map((bar, index) => ({ x: xOf(index), y: yOf(bar.close) }));
  const [first, last] = [closes[0], closes.at(-1)];
  const edgeToEdge =
    first && last ? [{ x: 0, y: first.y }, ...closes, { x: width, y: last.y }] : [];

  // One path per colour: a year of candles stays two native views rather than five hundred.
  const candles = (wanted: (bar: Bar) => boolean) =>
    bars.map((bar, i) => (wanted(bar) ? candlePath(bar, xOf(i), body, yOf) : '')).join('');

  const volumeBar = (bar: Bar, index: number) => {
    if (bar.volume <= 0) return '';
    const tall = Math.max(Math.min(bar.volume / fullVolume, 1) * VOLUME_HEIGHT, 1);
    return boxPath(xOf(index) - body / 2, height - tall, body, tall);
  };

  const placeExtreme = (values: number[], value: number) => {
    const index = values.indexOf(value);
    return { index, x: xOf(index), y: yOf(value) };
  };

  return {
    closes,
    line: linePath(edgeToEdge),
    area: areaPath(edgeToEdge, floor),
    risingCandles: candles((bar) => bar.close >= bar.open),
    fallingCandles: candles((bar) => bar.close < bar.open),
    volume: bars.map(volumeBar).join(''),
    levelRows: levels.map((level) => (isNear(level) ? yOf(level) : undefined)),
    highest: placeExtreme(highs, Math.max(...highs)),
    lowest: placeExtreme(lows, Math.min(...lows)),
  };
}

/** The volume of a full-height bar. An auction can dwarf the whole day, so such a bar is cut off. */
function fullVolumeOf(bars: readonly Bar[]): number {
  const volumes = bars
    .map((bar) => bar.volume)
    .filter((volume) => volume > 0)
    .sort((a, b) => a - b);
  const median = volumes[Math.floor(volumes.length / 2)] ?? 0;
  return Math.min(volumes.at(-1) ?? 0, median * TALLEST_IN_MEDIANS);
}

function candlePath(bar: Bar, x: number, width: number, yOf: (price: number) => number): string {
  const top = yOf(Math.max(bar.open, bar.close));
  const tall = Math.max(yOf(Math.min(bar.open, bar.close)) - top, 1);
  const wickWidth = Math.min(width, 1);
  const wick = boxPath(x - wickWidth / 2, yOf(bar.high), wickWidth, yOf(bar.low) - yOf(bar.high));
  return wick + boxPath(x - width / 2, top, width, tall);
}

/** The bar under a finger. A finger that slides off either end keeps the bar at that end. */
export function barAt(x: number, width: number, count: number): number {
  return Math.min(Math.max(Math.floor((x / width) * count), 0), count - 1);
}
