import { appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dec, isOnTick, stepPrice, sumOf, tickTableFor } from '@sft/domain';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openJournal } from '../trading/journal';
import { bangkok, openVenue } from '../venue.fixture';

const ticks = tickTableFor('th_stock', '2027-01-06');
const openLive = (options = {}) => openVenue({ market: 'live', ...options });
const unpriced = (orderType) => ({ orderType, limitPrice: undefined });

describe('continuous trading', () => {
  test.each([1, 2, 3, 4, 5])('seed %i: an order at the best bid fills in parts', (seed) => {
    const { place, book, run, trader, stateOf } = openLive({ seed });
    const limitPrice = book().depth.bids[0].price;
    place('A', { quantity: '200000', limitPrice });
    run(15);
    const fills = trader.all('fill');
    expect(stateOf('A').status).toBe('filled');
    expect(fills.length).toBeGreaterThan(1);
    expect(String(sumOf(fills.map(({ quantity }) => quantity)))).toBe('200000');
    expect(fills.every(({ price }) => dec(price).lte(limitPrice))).toBe(true);
  });

  test('an order far from the market rests, and shows in the ladder', () => {
    const { place, book, run, stateOf } = openLive();
    const before = book().depth.bids[8];
    place('A', { limitPrice: before.price });
    expect(book().depth.bids[8].quantity).toBe(String(dec(before.quantity).plus(300)));
    run(20);
    expect(stateOf('A')).toMatchObject({ status: 'open', filledQuantity: '0' });
  });

  test('a market order sweeps the book, and its remainder is cancelled', () => {
    const { place, book, trader, stateOf } = openLive();
    const { offers } = book().depth;
    place('A', { ...unpriced('market'), quantity: '90000000' });
    expect(trader.all('fill').map(({ price, quantity }) => ({ price, quantity }))).toEqual(offers);
    expect(stateOf('A')).toMatchObject({ status: 'cancelled', reason: 'unfilled_remainder' });
  });

  test('a market order stops at its protection price', () => {
    const { place, book, trader } = openLive();
    const limitPrice = book().depth.offers[1].price;
    place('A', { orderType: 'market', quantity: '90000000', limitPrice });
    expect(trader.last('fill').price).toBe(limitPrice);
  });

  test.each([
    ['200', 'A'],
    ['400', 'B'],
  ])('after amending the first of two orders to %s, %s trades first', (quantity, first) => {
    const { place, amend, book, trader } = openLive();
    const limitPrice = book().depth.bids[0].price;
    place('A', { limitPrice });
    place('B', { limitPrice });
    amend('A', 'M', quantity, limitPrice);
    place('S', { side: 'sell', quantity: '90000000', limitPrice });
    expect(trader.all('fill').find(({ orderId }) => orderId !== 'S').orderId).toBe(first);
  });

  test('nothing trades during a halt', () => {
    const { venue, place, book, run, watcher, stateOf } = openLive();
    place('A', { limitPrice: book().depth.bids[0].price });
    venue.setSigns({ symbol: 'PTT', signs: ['SP'] });
    run(60);
    expect([watcher.all('quote'), stateOf('A').filledQuantity]).toEqual([[], '0']);
    venue.setSigns({ symbol: 'PTT', signs: [] });
    run(60);
    expect(watcher.all('quote').length).toBeGreaterThan(10);
  });

  test('a watched book stays ten deep, uncrossed and on the grid while its price moves', () => {
    const { watcher, run, moveTo } = openLive();
    watcher.send({ type: 'subscribe', id: 1, channel: 'book', symbols: ['PTT'] });
    for (const time of ['10:31', '10:45', '11:15', '12:00', '14:30']) {
      moveTo(bangkok(time));
      run(10);
    }
    for (const { bids, offers } of watcher.all('depth')) {
      expect(dec(bids[0].price).lt(offers[0].price)).toBe(true);
      expect(Math.min(bids.length, offers.length)).toBeGreaterThanOrEqual(8);
    }
    const prices = new Set(watcher.all('quote').map(({ price }) => price));
    expect(prices.size).toBeGreaterThan(2);
    expect([...prices].filter((price) => !isOnTick(ticks, price))).toEqual([]);
  });

  test('one seed gives one market', () => {
    const quotesOf = (seed) => {
      const { watcher, run } = openLive({ seed });
      run(300);
      return watcher.all('quote');
    };
    expect(quotesOf(7)).toEqual(quotesOf(7));
    expect(quotesOf(7)).not.toEqual(quotesOf(8));
  });

  test.each([
    ['crypto', '3000000', '0.00123456', bangkok('03:00', '2027-01-09')],
    ['us_stock', '231.17', '3', bangkok('02:00', '2027-01-09')],
    ['hk_stock', '400', '100', bangkok('10:00')],
    ['bond', '1012.5', '100', bangkok('10:00')],
  ])('%s: an order at the last price fills', (assetClass, price, quantity, at) => {
    const listings = [{ symbol: 'X', lotSize: 1, price }];
    const { venue, place, run, stateOf } = openLive({ assetClass, listings, at });
    place('A', { quantity, limitPrice: venue.quoteOf('X').price });
    run(15);
    expect(stateOf('A')).toMatchObject({ status: 'filled', filledQuantity: quantity });
  });
});

test.each([
  ['ato', '09:45', '10:00'],
  ['atc', '16:35', '16:40'],
])('%s orders and bold limits wait for the auction, then trade at one price', (type, from, to) => {
  const { place, book, run, moveTo, trader, watcher, stateOf } = openLive({ at: bangkok(from) });
  place('A', unpriced(type));
  place('B', { limitPrice: String(stepPrice(ticks, book().depth.offers[0].price, 40)) });
  place('C', { ...unpriced(type), quantity: '100', side: 'sell' });
  run(30);
  expect(trader.all('fill')).toEqual([]);
  moveTo(bangkok(to));
  expect(['A', 'B', 'C'].map((id) => stateOf(id).status)).toEqual(['filled', 'filled', 'filled']);
  expect(new Set(trader.all('fill').map(({ price }) => price))).toEqual(
    new Set([watcher.last('quote').price]),
  );
});

test('what an auction cannot fill of an ATO order is cancelled', () => {
  const { place, moveTo, stateOf } = openLive({ at: bangkok('09:45') });
  place('A', { ...unpriced('ato'), quantity: '90000000' });
  moveTo(bangkok('10:00'));
  expect(stateOf('A')).toMatchObject({ status: 'cancelled', reason: 'unfilled_remainder' });
  expect(Number(stateOf('A').filledQuantity)).toBeGreaterThan(0);
});

test('a year of history joins the previous close and the live price', () => {
  const { venue, run, candles, book } = openLive();
  run(120);
  const year = candles('1d', 245);
  const { price, previousClose } = venue.quoteOf('PTT');
  expect(year.slice(-2).map(({ close }) => close)).toEqual([previousClose, price]);
  expect(year[0].at).toBeLessThan(bangkok('10:00', '2026-01-31').getTime());
  expect(new Set(year.map(({ close }) => close)).size).toBeGreaterThan(20);
  const today = candles('5m', 7);
  expect(today[0]).toMatchObject({ at: bangkok('10:00').getTime(), open: book().statistics.open });
  expect(Math.max(...today.map(({ high }) => Number(high)))).toBe(Number(book().statistics.high));
});

test('a fund deals at the NAV of its cut-off, and a sale stops at the units held', () => {
  const listings = [{ symbol: 'F', lotSize: 1, price: '12.3457', cutOff: '14:00' }];
  const { venue, place, run, moveTo, trader } = openLive({ assetClass: 'fund', listings });
  const order = { ...unpriced('amount'), amount: '1000', navDate: '2027-01-06' };
  place('buy', { ...order, quantity: undefined });
  place('sell', { ...order, side: 'sell', quantity: '10' });
  moveTo(bangkok('13:59'));
  run(59);
  expect([trader.all('fill'), venue.quoteOf('F').price]).toEqual([[], '12.3457']);
  run(2);
  const price = venue.quoteOf('F').price;
  expect(price).not.toBe('12.3457');
  expect(trader.all('fill')).toMatchObject([
    { price, amount: '1000', quantity: String(dec(1000).div(price).round(4, 0)) },
    { price, quantity: '10', amount: String(dec(price).times(10).round(2)) },
  ]);
});

test('after a kill in the middle of a write, an open order goes on filling under new ids', () => {
  const folder = mkdtempSync(join(tmpdir(), 'venue-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'journal');
  const first = openLive({ journal: openJournal(file) });
  first.place('A', { quantity: '1000', limitPrice: first.book().depth.bids[0].price });
  while (first.trader.all('fill').length === 0) first.run(0.25);
  expect(first.stateOf('A').status).toBe('open');
  appendFileSync(file, '{"order":{"place":{"ty');

  const second = openLive({ journal: openJournal(file), at: new Date(first.now()) });
  second.place('A');
  second.run(15);
  const { fills, update } = openJournal(file).saved.orders.get('A');
  expect(second.trader.last('request_refused').reason).toBe('duplicate_order');
  expect(fills[0]).toEqual(first.trader.last('fill'));
  expect(new Set(fills.map(({ fillId }) => fillId)).size).toBe(fills.length);
  expect([update.status, String(sumOf(fills.map(({ quantity }) => quantity)))]).toEqual([
    'filled',
    '1000',
  ]);
  expect(second.candles('1d', 30).slice(0, -1)).toEqual(first.candles('1d', 30).slice(0, -1));
});
