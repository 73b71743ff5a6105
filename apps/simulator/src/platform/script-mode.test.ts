import { describe, expect, test } from 'vitest';
import { bangkok, connect, openVenue } from './venue.fixture';

describe('a scripted venue', () => {
  test('moves and fills nothing by itself', () => {
    const { place, run, trader, watcher } = openVenue();
    place('A', { limitPrice: '25' });
    run(60);
    expect(trader.all('order_update').map(({ status }) => status)).toEqual(['open']);
    expect(watcher.all('quote')).toEqual([]);
  });

  test('sends the same fill again without counting it twice', () => {
    const { venue, place, trader, stateOf } = openVenue();
    place('A');
    for (const fillId of ['T1', 'T1'])
      venue.fill({ orderId: 'A', quantity: '100', price: '20', fillId });
    const [first, second] = trader.all('fill');
    expect(second).toEqual(first);
    expect(stateOf('A')).toMatchObject({ status: 'open', filledQuantity: '100' });
  });

  test('reports a lost fill on a cancelled order to whoever asks for fills', () => {
    const { venue, place, trader, now, stateOf } = openVenue();
    place('A');
    trader.send({ type: 'cancel', orderId: 'A' });
    venue.fill({ orderId: 'A', quantity: '100', price: '20', lose: ['fill', 'order_update'] });
    expect(trader.all('fill')).toEqual([]);
    trader.send({ type: 'fills', id: 1, since: now() }, { type: 'fills', id: 2, since: now() + 1 });
    expect(trader.all('fills_result').map(({ fills }) => fills.length)).toEqual([1, 0]);
    expect(stateOf('A')).toMatchObject({ status: 'cancelled', filledQuantity: '100' });
  });

  test('pages fills', () => {
    const { venue, place, trader } = openVenue();
    for (let order = 0; order < 1001; order++) {
      place(`O${order}`);
      venue.fill({ orderId: `O${order}`, quantity: '300', price: '20' });
    }
    trader.send({ type: 'fills', id: 1, since: 0 });
    trader.send({ type: 'fills', id: 2, since: 0, page: trader.last('fills_result').nextPage });
    expect(trader.last('fills_result')).toMatchObject({
      fills: [{ orderId: 'O1000' }],
      nextPage: null,
    });
  });

  test.each([
    ['09:45', { orderType: 'market' }, 'wrong_phase'],
    ['10:30', { orderType: 'ato' }, 'wrong_phase'],
    ['13:00', {}, 'market_closed'],
    ['10:30', { quantity: '150' }, 'lot_size'],
    ['10:30', { limitPrice: '20.01' }, 'tick_size'],
    ['10:30', { limitPrice: '26.10' }, 'price_band'],
    ['10:30', { side: 'sell', quantity: '50' }, null],
    ['16:35', { orderType: 'atc', limitPrice: undefined }, null],
  ])('at %s answers %j with the reason %s', (time, terms, reason) => {
    const { place, stateOf } = openVenue({ at: bangkok(time) });
    place('A', terms);
    expect(stateOf('A')).toMatchObject({ status: reason ? 'rejected' : 'open', reason });
  });

  test('takes no order in a halted stock, but lets one be cancelled', () => {
    const { venue, place, trader, watcher, stateOf } = openVenue();
    place('A');
    venue.setSigns({ symbol: 'PTT', signs: ['H'] });
    place('B');
    trader.send({ type: 'cancel', orderId: 'A' });
    expect(watcher.last('reference')).toMatchObject({ signs: ['H'], halted: true });
    expect([stateOf('A').reason, stateOf('B').reason]).toEqual(['requested', 'halted']);
  });

  test('refuses an amend to less than has filled', () => {
    const { venue, place, amend, trader } = openVenue();
    place('A');
    venue.fill({ orderId: 'A', quantity: '200', price: '20' });
    amend('A', 'M1', '100', '20');
    expect(trader.last('request_refused')).toMatchObject({ amendId: 'M1', reason: 'below_filled' });
  });

  test('keeps an order through lunch, and expires it at the close', () => {
    const { place, moveTo, stateOf } = openVenue();
    place('A');
    moveTo(bangkok('16:39'));
    expect(stateOf('A').status).toBe('open');
    moveTo(bangkok('10:30', '2027-01-08'));
    expect(stateOf('A')).toMatchObject({ status: 'cancelled', reason: 'expired' });
  });

  test('starts a new day from the last price, unless a close was scripted overnight', () => {
    const { venue, moveTo, watcher } = openVenue();
    venue.quote({ symbol: 'PTT', price: '22' });
    moveTo(bangkok('17:00', '2027-01-07'));
    expect(watcher.last('quote').previousClose).toBe('22');
    venue.quote({ symbol: 'PTT', price: '22', previousClose: '10' });
    moveTo(bangkok('10:00', '2027-01-08'));
    expect(watcher.last('reference')).toMatchObject({ ceiling: '13', floor: '7' });
  });

  test('shows a scripted price in the ladder, trades, statistics and candles', () => {
    const { venue, watcher, candles } = openVenue();
    watcher.send({ type: 'subscribe', id: 1, channel: 'book', symbols: ['PTT'] });
    venue.quote({ symbol: 'PTT', price: '25' });
    const { bids, offers } = watcher.last('depth');
    expect([bids.length, bids[0].price, offers[0].price, offers[1].price]).toEqual([
      10,
      '24.95',
      '25',
      '25.1',
    ]);
    expect(watcher.last('trade').price).toBe('25');
    expect(watcher.last('statistics').high).toBe('25');
    expect(candles('1d', 2).map(({ close }) => close)).toEqual(['20', '25']);
    expect(candles('5m', 2).map(({ close }) => close)).toEqual(['20', '25']);
  });

  test('moves the whole amount of a fund purchase', () => {
    const listings = [{ symbol: 'F', lotSize: 1, price: '12.3457' }];
    const { venue, place, trader, stateOf } = openVenue({ assetClass: 'fund', listings });
    place('A', { orderType: 'amount', amount: '1000', quantity: undefined, limitPrice: undefined });
    venue.fill({ orderId: 'A', quantity: '80.9998', price: '12.3457' });
    expect([trader.last('fill').amount, stateOf('A').status]).toEqual(['1000', 'filled']);
  });
});

describe('modes', () => {
  test('slow: a fill overtakes the acknowledgement and the cancel', () => {
    const { venue, place, trader } = openVenue();
    venue.setMode('slow');
    place('A');
    trader.send({ type: 'cancel', orderId: 'A' }, { type: 'order_status', id: 1, orderIds: ['A'] });
    venue.fill({ orderId: 'A', quantity: '100', price: '20' });
    expect(trader.heard.map(({ type }) => type)).toEqual(['logged_on', 'error', 'fill']);
    venue.setMode('normal');
    const newest = trader.all('order_update').sort((a, b) => b.revision - a.revision)[0];
    expect(newest).toMatchObject({ status: 'cancelled', filledQuantity: '100' });
    expect(trader.isClosed).toBe(true);
  });

  test.each([
    ['lose_ack', 'open', 0],
    ['lose_order', undefined, 0],
    ['silent', undefined, 0],
    ['refuse', 'rejected', 1],
  ])('%s leaves the order %s, with %i answers', (mode, status, answers) => {
    const { venue, place, trader, stateOf } = openVenue();
    venue.setMode(mode);
    place('A');
    expect([stateOf('A')?.status, trader.all('order_update').length]).toEqual([status, answers]);
  });

  test('unreachable: cuts everyone off and lets nobody in, while fills go on', () => {
    const { venue, place, trader, watcher, stateOf } = openVenue();
    place('A');
    venue.setMode('unreachable');
    venue.fill({ orderId: 'A', quantity: '300', price: '20' });
    const newcomer = connect(venue, { role: 'market_data' });
    expect([trader.isClosed, watcher.isClosed, newcomer.isClosed]).toEqual([true, true, true]);
    expect([newcomer.heard, trader.all('fill'), stateOf('A').status]).toEqual([[], [], 'filled']);
  });

  test('frozen_feed: answers pings, and confirms no price', () => {
    const { venue, watcher, moveTo } = openVenue();
    moveTo(bangkok('10:31'));
    venue.setMode('frozen_feed');
    moveTo(bangkok('10:32'));
    watcher.send({ type: 'ping', id: 9 });
    expect(watcher.last('prices_confirmed').at).toBe(bangkok('10:31').getTime());
    expect(watcher.last('pong').replyTo).toBe(9);
  });
});
