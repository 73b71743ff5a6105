import type { PlatformMessage } from '@sft/contract/protocols';

const BAR_MS = 5 * 60_000;
const KEPT_BARS = 300;
const KEPT_TRADES = 40;

export interface Bar {
  at: number;
  open: string;
  high: string;
  low: string;
  close: string;
  volume: number;
}

/** What has really traded lately. Before `from`, the price curve stands in for it. */
export interface Tape {
  from: number;
  bars: Bar[];
  trades: PlatformMessage<'trade'>[];
}

export function extendBar(bar: Bar, later: Omit<Bar, 'at' | 'open'>): void {
  if (Number(later.high) > Number(bar.high)) bar.high = later.high;
  if (Number(later.low) < Number(bar.low)) bar.low = later.low;
  bar.close = later.close;
  bar.volume += later.volume;
}

export function flatBar(at: number, price: string, volume = 0): Bar {
  return { at, open: price, high: price, low: price, close: price, volume };
}

/** `barAt` differs from the trade's time when it prints outside trading hours. */
export function recordTrade(tape: Tape, trade: PlatformMessage<'trade'>, barAt: number): void {
  if (tape.trades.push(trade) > KEPT_TRADES) tape.trades.shift();

  const bar = flatBar(barAt - (barAt % BAR_MS), trade.price, Number(trade.quantity));
  const last = tape.bars.at(-1);
  if (last && last.at >= bar.at) return extendBar(last, bar);
  const dropped = tape.bars.push(bar) > KEPT_BARS ? tape.bars.shift() : undefined;
  if (dropped) tape.from = Math.max(tape.from, dropped.at + BAR_MS);
}
