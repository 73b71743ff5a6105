import { newTrader, startStandin, type Standin } from '@sft/cli/testing';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { applyNews } from './news';
import { readOrders } from './store';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());
afterEach(async () => expect(await standin.sandbox.getAudit()).toEqual({ violations: [] }));

describe('an investor trades a Thai stock', () => {
  test('a buy of 100 at 20 holds its value and a fee of 0.15', async () => {
    const trader = await newTrader(standin);
    const reply = await trader.send();
    expect(reply).toMatchObject({
      status: 'submitted',
      pending: true,
      fee: '0.15',
      held: '2000.15',
    });
    expect(await trader.cash()).toMatchObject({ available: '7999.85', onHold: '2000.15' });
    const open = await trader.latest(reply);
    expect(open).toMatchObject({ status: 'open', pending: false });
    expect(open.version).toBeGreaterThan(reply.version);
  });

  test('an acknowledgement leaves the same order by the short cut as by the ordinary way', async () => {
    const trader = await newTrader(standin);
    const stored = async ({ id }: { id: string }) => {
      const { database } = standin.backend;
      const [row] = await readOrders(database, [id]);
      const [written] = await database.query<{ history: object[] }>(
        'select history from orders where id = $1',
        [id],
      );
      return { order: row!, history: written!.history };
    };
    await standin.sandbox.setPlatformMode({ body: { mode: 'slow' } });
    const pending = await trader.place();
    const before = await stored(pending);
    await standin.sandbox.setPlatformMode({ body: { mode: 'normal' } });
    const { update } = standin.simulator.platform.order(pending.id)!;
    expect(applyNews(before.order, update, standin.backend.clock.now())).toMatchObject(
      await stored(pending),
    );
  });

  test('fills below the limit give the difference back, and the timeline tells all of it', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place({ quantity: '300' });
    expect(await trader.fill(order, '100', '19.90')).toMatchObject({
      status: 'partially_filled',
      spent: '1990.15',
      held: '4000.30',
      released: '10.00',
    });
    expect(await trader.fill(order, '200', '20')).toMatchObject({
      status: 'filled',
      avgPrice: '19.96666667',
      spent: '5990.45',
      held: '0.00',
      settlementDate: '2027-01-08',
    });
    expect(await trader.cash()).toMatchObject({ available: '4009.55', onHold: '0.00' });
    expect(await trader.timeline(order)).toEqual(['placed', 'accepted', 'fill', 'fill', 'filled']);
    expect((await trader.notices()).map(({ title }) => title)).toEqual([
      'Buy PTT: filled',
      'Buy PTT: partly filled',
    ]);
  });

  test('a cancel gives the held cash back, and may be repeated', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    const cancelled = await trader.cancel(order);
    expect(cancelled).toMatchObject({ status: 'cancelled', fee: '0.00', released: '2000.15' });
    expect(await trader.cancel(order)).toEqual(cancelled);
    expect(await trader.cash()).toMatchObject({ available: '10000.00', onHold: '0.00' });
  });

  test('selling everything leaves no speck of cost', async () => {
    const trader = await newTrader(standin);
    await trader.trade('buy', '100', '20.00');
    await trader.trade('buy', '200', '20.10');
    const sale = await trader.place({ side: 'sell', quantity: null, sellAll: true });
    expect(await trader.fill(sale, '300', '20')).toMatchObject({
      status: 'filled',
      proceeds: '5999.55',
    });
    expect(await trader.holding()).toBeUndefined();
    const left = await standin.backend.database.query(
      'select available::float, cost::float from balances where user_id = $1 and asset = $2',
      [trader.userId, standin.idOf('PTT')],
    );
    expect(left).toEqual([{ available: 0, cost: 0 }]);
  });

  test('a sale leaves the weighted cost as it was, and realises its gain', async () => {
    const trader = await newTrader(standin);
    await trader.trade('buy', '300', '20');
    await trader.trade('buy', '100', '24');
    expect(Number((await trader.holding())?.avgCost)).toBe(21);
    const sale = await trader.trade('sell', '100', '25');
    expect(Number((await trader.holding())?.avgCost)).toBe(21);
    const gains = await standin.backend.database.query(
      'select realised_gain::float as gain from fills where order_id = $1',
      [sale.id],
    );
    expect(gains).toEqual([{ gain: 400 }]);
  });

  test('proceeds can buy at once, but cannot leave before they settle', async () => {
    const trader = await newTrader(standin, { cashThb: '2000.15' });
    await trader.trade('buy', '100', '20');
    await trader.trade('sell', '100', '20');
    await expect(trader.withdraw('1000')).rejects.toMatchObject({
      status: 422,
      message: expect.stringMatching(/8 Jan/),
    });
    expect(await trader.place({ limitPrice: '19' })).toMatchObject({ status: 'open' });
  });

  test('a market buy holds at the ceiling, and its remainder is released when cancelled', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place({ type: 'market', quantity: '200', limitPrice: null });
    expect(order.held).toBe('5200.39');
    await trader.fill(order, '100', '20.10');
    standin.simulator.platform.cancel({ orderId: order.id, reason: 'unfilled_remainder' });
    expect(await trader.latest(order)).toMatchObject({
      status: 'cancelled',
      reason: { code: 'remainder_cancelled' },
    });
    expect(await trader.cash()).toMatchObject({ available: '7989.85', onHold: '0.00' });
  });

  test('numbers as people type them make the same order as clean ones', async () => {
    const trader = await newTrader(standin, { cashThb: '30000' });
    const typed = await trader.send({ quantity: '๑,๐๐๐', limitPrice: ' 20.50 ' }, 'typed');
    expect(typed).toMatchObject({ quantity: '1000', limitPrice: '20.5' });
    expect((await trader.send({ quantity: 1000, limitPrice: '20.5' }, 'typed')).id).toBe(typed.id);
  });

  test('orders are listed newest first, by filter and by page, and cancelled together', async () => {
    const trader = await newTrader(standin);
    const filled = await trader.trade('buy', '100', '20');
    const sale = await trader.place({ side: 'sell' });
    const buy = await trader.place();
    const other = await trader.place({ instrumentId: standin.idOf('TTB'), limitPrice: '2' });
    const listed = async (query: object) =>
      (await trader.api.listOrders({ query })).items.map(({ id }) => id);

    expect(await listed({ state: 'open' })).toEqual([other.id, buy.id, sale.id]);
    expect(await listed({ state: 'past' })).toEqual([filled.id]);
    expect(await listed({ side: 'sell' })).toEqual([sale.id]);
    expect(await listed({ instrumentId: standin.idOf('TTB') })).toEqual([other.id]);
    expect(await listed({ holding: 'THB' })).toEqual([other.id, buy.id]);
    expect(await listed({ holding: 'USD' })).toEqual([]);
    const { nextCursor } = await trader.api.listOrders({ query: { limit: 3 } });
    expect(await listed({ cursor: nextCursor })).toEqual([filled.id]);

    await trader.api.cancelAllOrders({ body: { side: 'buy' } });
    await standin.settle();
    expect(await listed({ state: 'open' })).toEqual([sale.id]);
  });
});

describe('a refusal names its cause and field, and changes nothing', () => {
  test.each([
    [{ quantity: '150' }, 'lot_size', 'quantity'],
    [{ limitPrice: '20.03' }, 'tick_size', 'limitPrice'],
    [{ limitPrice: '26.10' }, 'price_band', 'limitPrice'],
    [{ limitPrice: '13.95' }, 'price_band', 'limitPrice'],
    [{ quantity: '500' }, 'insufficient_cash', 'quantity'],
    [{ side: 'sell' }, 'insufficient_units', 'quantity'],
    [{ side: 'sell', quantity: null, sellAll: true }, 'insufficient_units', 'quantity'],
    [{ side: 'sell', sellAll: true }, 'order_size_twice', 'sellAll'],
    [{ quantity: '0' }, 'not_positive', 'quantity'],
    [{ quantity: '-100' }, 'not_positive', 'quantity'],
    [{ quantity: '1e9' }, 'invalid_number', 'quantity'],
    [{ quantity: '1,2,3' }, 'ambiguous_comma', 'quantity'],
    [{ limitPrice: '20,50' }, 'ambiguous_comma', 'limitPrice'],
    [{ limitPrice: '20.000000001' }, 'too_many_decimals', 'limitPrice'],
    [{ limitPrice: null }, 'required', 'limitPrice'],
    [{ type: 'market' }, 'not_for_order_type', 'limitPrice'],
    [{ type: 'ato', limitPrice: null }, 'order_type_not_now', 'type'],
    [{ instrumentId: 'NOPE' }, 'unknown_instrument', 'instrumentId'],
  ] as const)('%j is %s', async (terms, code, field) => {
    const trader = await newTrader(standin);
    await expect(trader.send(terms)).rejects.toMatchObject({
      status: 422,
      code,
      fields: { [field]: expect.any(String) },
    });
    expect(await trader.cash()).toMatchObject({ available: '10000.00', onHold: '0.00' });
    expect((await trader.api.listOrders()).items).toEqual([]);
  });

  test('a price off the grid is told its two neighbours', async () => {
    const trader = await newTrader(standin);
    await expect(
      trader.send({ instrumentId: standin.idOf('CPALL'), limitPrice: '60.10' }),
    ).rejects.toThrow(/60\.00.*60\.25/);
  });

  test("another user's order cannot be seen, cancelled or amended", async () => {
    const [owner, stranger] = [await newTrader(standin), await newTrader(standin)];
    const order = await owner.place();
    for (const attempt of [stranger.latest, stranger.cancel, stranger.timeline]) {
      await expect(attempt(order)).rejects.toMatchObject({ status: 404 });
    }
    await expect(stranger.amend(order, { quantity: '200' })).rejects.toMatchObject({ status: 404 });
    expect(await owner.latest(order)).toEqual(order);
  });

  test('a refusal does not use its key up', async () => {
    const trader = await newTrader(standin);
    await expect(trader.send({ quantity: '150' }, 'K')).rejects.toMatchObject({ status: 422 });
    await expect(trader.send({ confirmation: { pin: '000000' } }, 'K')).rejects.toMatchObject({
      code: 'wrong_pin',
    });
    expect(await trader.send({}, 'K')).toMatchObject({ status: 'submitted' });
  });

  test('a filled order can be neither cancelled nor amended', async () => {
    const trader = await newTrader(standin);
    const order = await trader.trade('buy', '100', '20');
    await expect(trader.cancel(order)).rejects.toMatchObject({
      status: 409,
      code: 'order_finished',
    });
    await expect(trader.amend(order, { quantity: '200' })).rejects.toMatchObject({ status: 409 });
  });

  test.each([
    [{ quantity: '600' }, 'insufficient_cash'],
    [{ quantity: '100' }, 'amend_below_filled'],
    [{ limitPrice: '20.03' }, 'tick_size'],
    [{}, 'amend_unchanged'],
  ])('an amend to %j is %s', async (change, code) => {
    const trader = await newTrader(standin);
    const order = await trader.fill(await trader.place({ quantity: '300' }), '100', '20');
    await expect(trader.amend(order, change)).rejects.toMatchObject({ status: 422, code });
    expect(await trader.latest(order)).toEqual(order);
  });
});
