import { withLivePrice } from './live-candles';

const candle = { at: '', open: '20', high: '20.1', low: '19.9', close: '20', volume: '500' };

test('only the last candle follows the live price, and stretches to hold it', () => {
  expect(withLivePrice([candle, candle], '20.5')).toEqual([
    candle,
    { ...candle, high: '20.5', close: '20.5' },
  ]);
  expect(withLivePrice([candle], '19')).toEqual([{ ...candle, low: '19', close: '19' }]);
});

test('an unchanged or missing price keeps the same list, so that nothing is laid out again', () => {
  const candles = [candle];
  expect(withLivePrice(candles, '20.00')).toBe(candles);
  expect(withLivePrice(candles, undefined)).toBe(candles);
});
