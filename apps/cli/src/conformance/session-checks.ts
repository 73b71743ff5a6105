import assert from 'node:assert/strict';
import type { Checks } from './check';

export const sessionChecks: Checks = {
  async 'refuses a wrong token'({ connect }) {
    const probe = await connect();
    probe.send(probe.logon({ id: 1, role: 'market_data', token: crypto.randomUUID() }));
    assert.equal((await probe.next('logged_out')).reason, 'bad_token');
  },

  async 'serves nothing before a logon'({ connect }) {
    const probe = await connect();
    probe.send({ type: 'snapshot', id: 1 });
    assert.equal((await probe.next('logged_out')).reason, 'not_logged_on');
  },

  async 'survives a malformed frame'({ watcher }) {
    const probe = await watcher();
    probe.sendText('[{"type":');
    assert.equal((await probe.next('error')).code, 'malformed');
    await probe.ask({ type: 'ping' }, 'pong');
  },

  async 'takes no order from a market data session'({ watcher, restingOrder }) {
    const probe = await watcher();
    probe.send(await restingOrder(probe));
    assert.equal((await probe.next('error')).code, 'wrong_role');
  },

  async 'cuts off an older epoch, and refuses it afterwards'({ trader, connect }) {
    const older = await trader();
    const newer = await trader();
    assert.equal((await older.next('logged_out')).reason, 'stale_epoch');
    const returning = await connect();
    returning.send(returning.logon({ id: 1, role: 'trading', epoch: older.epoch }));
    assert.equal((await returning.next('logged_out')).epoch, newer.epoch);
    await newer.ask({ type: 'ping' }, 'pong');
  },

  async 'confirms quiet prices'({ watcher }) {
    const probe = await watcher();
    await probe.ask({ type: 'subscribe', channel: 'quotes' }, 'subscription');
    await probe.next('prices_confirmed');
  },

  async 'sends a ladder with the best price first'({ watcher, symbol }) {
    const probe = await watcher();
    await probe.ask({ type: 'subscribe', channel: 'book', symbols: [symbol] }, 'subscription');
    await probe.next('statistics');
    const { bids, offers } = await probe.next('depth');
    const prices = [...bids.toReversed(), ...offers].map(({ price }) => Number(price));
    assert.deepEqual(
      prices,
      [...new Set(prices)].sort((a, b) => a - b),
    );
  },

  async 'serves candles oldest first'({ watcher, symbol }) {
    const probe = await watcher();
    const request = { type: 'candles', symbol, interval: '1d', limit: 20 };
    const { candles } = await probe.ask(request, 'candles_result');
    assert.ok(candles.length > 0 && candles.length <= 20, `${candles.length} candles came`);
    for (const [index, { at, open, high, low, close }] of candles.entries()) {
      assert.ok(at > (candles[index - 1]?.at ?? -1), 'Candles are out of order');
      const prices = [open, high, low, close].map(Number);
      assert.deepEqual([Math.min(...prices), Math.max(...prices)], [Number(low), Number(high)]);
    }
  },
};
