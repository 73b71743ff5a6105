import { arcPath, layOutDonut } from './donut-geometry';
import { layOutPerformance } from './performance-geometry';
import { barAt, layOutPrices } from './price-geometry';

const bar = (open, high, low, close, volume = 0) => ({ open, high, low, close, volume });
const flat = (price, volume = 0) => bar(price, price, price, price, volume);
const prices = (bars, more = {}) =>
  layOutPrices({ bars, view: 'line', levels: [], width: 300, height: 248, ...more });

describe('the price chart', () => {
  test('puts the highest close at the top and the lowest at the bottom', () => {
    expect(prices([flat(20), flat(22), flat(21)]).closes).toEqual([
      { x: 50, y: 224 },
      { x: 150, y: 24 },
      { x: 250, y: 124 },
    ]);
  });

  test('draws a price that never moved across the middle', () => {
    expect(prices([flat(20)]).line).toBe('M0 124L150 124L300 124');
  });

  test('has nothing to draw without bars or before it is measured', () => {
    expect(prices([])).toBeUndefined();
    expect(prices([flat(20)], { width: 0 })).toBeUndefined();
  });

  test('fits the wicks in the candle view, and parts rising from falling candles', () => {
    const chart = prices([bar(20, 24, 20, 22), bar(22, 22, 16, 18)], { view: 'candles' });
    expect(chart.highest).toEqual({ index: 0, x: 75, y: 24 });
    expect(chart.lowest).toEqual({ index: 1, x: 225, y: 224 });
    expect(chart.risingCandles).toBe('M74.5 24h1v100h-1ZM69 74h12v50h-12Z');
    expect(chart.fallingCandles).toBe('M224.5 74h1v150h-1ZM219 74h12v100h-12Z');
  });

  test('scales volume to the busiest bar and keeps the prices clear of it', () => {
    const chart = prices([flat(20, 1000), flat(21, 500), flat(22, 0)]);
    expect(chart.volume).toBe('M44 212h12v36h-12ZM144 230h12v18h-12Z');
    expect(chart.lowest.y).toBe(188);
  });

  test('one huge bar does not flatten the volume of the others', () => {
    const chart = prices([flat(20, 100), flat(21, 100), flat(22, 1e6)]);
    expect(chart.volume).toBe('M44 239h12v9h-12ZM144 239h12v9h-12ZM244 212h12v36h-12Z');
  });

  test('stretches to a nearby previous close', () => {
    const chart = prices([flat(21), flat(22)], { levels: [20] });
    expect(chart.levelRows).toEqual([224]);
    expect(chart.closes[0].y).toBe(124);
  });

  test('does not flatten the day for an average cost from years ago', () => {
    const chart = prices([flat(21), flat(22)], { levels: [5] });
    expect(chart.levelRows).toEqual([undefined]);
    expect(chart.closes.map((point) => point.y)).toEqual([224, 24]);
  });

  test.each([
    [-40, 0],
    [99, 0],
    [100, 1],
    [300, 2],
    [900, 2],
  ])('a finger at %d picks bar %d of three', (x, index) => {
    expect(barAt(x, 300, 3)).toBe(index);
  });
});

describe('the donut', () => {
  const sweeps = (...values) =>
    layOutDonut(values.map((value) => ({ value }))).map((a) => a.endDegrees - a.startDegrees);

  test('shares the circle by value, less the gaps', () => {
    const [large, small] = sweeps(75, 25);
    expect(large + small).toBeCloseTo(357);
    expect(large / 357).toBeCloseTo(0.75, 2);
  });

  test('leaves out empty slices and keeps a tiny one visible', () => {
    const drawn = sweeps(1e9, 0, 1);
    expect(drawn).toHaveLength(2);
    expect(drawn[1]).toBeGreaterThanOrEqual(2);
    expect(sweeps(0, 0)).toEqual([]);
  });

  test('draws a lone slice as a whole ring', () => {
    const [ring] = layOutDonut([{ value: 5 }]);
    expect(arcPath(ring, 70, 59)).toBe('M70 11A59 59 0 0 1 70 129A59 59 0 0 1 70 11');
  });
});

describe('the performance line', () => {
  test('spaces points by time', () => {
    const points = [
      { time: 0, value: 100 },
      { time: 1, value: 110 },
      { time: 4, value: 90 },
    ];
    const chart = layOutPerformance(points, 400, 116);
    expect(chart).toMatchObject({ line: 'M0 58L100 8L400 108', startY: 58, isRising: false });
  });

  test('draws the first day of a plan as a level line', () => {
    expect(layOutPerformance([{ time: 5, value: 0 }], 400, 116).line).toBe('M0 58L400 58');
  });
});
