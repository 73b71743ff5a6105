import assert from 'node:assert/strict';
import { dec, sumOf } from '@sft/domain';
import type { CheckContext, Checks } from './check';
import type { Probe } from './probe';

const statusOf = (probe: Probe, orderId: string) =>
  probe.ask({ type: 'order_status', orderIds: [orderId] }, 'order_status_result');

async function updateFor(probe: Probe, orderId: string) {
  for (;;) {
    const update = await probe.next('order_update');
    if (update.orderId === orderId) return update;
  }
}

async function placeResting({ trader, restingOrder }: CheckContext) {
  const probe = await trader();
  const order = await restingOrder(probe);
  probe.send(order);
  const acknowledged = await updateFor(probe, order.orderId);
  assert.equal(
    acknowledged.status,
    'open',
    `The order was ${acknowledged.status}: ${acknowledged.reason}`,
  );
  return { probe, order, acknowledged };
}

export const orderChecks: Checks = {
  async 'acknowledges and cancels an order, and answers a repeated cancel'(context) {
    const { probe, order, acknowledged } = await placeResting(context);
    const cancel = { type: 'cancel', orderId: order.orderId };
    probe.send(cancel, cancel);
    const cancelled = await updateFor(probe, order.orderId);
    assert.equal(cancelled.status, 'cancelled');
    assert.ok(cancelled.revision > acknowledged.revision, 'The revision did not rise');
    assert.deepEqual(await updateFor(probe, order.orderId), cancelled);
  },

  async 'refuses a repeated order id, on a later session too'(context) {
    const { order, acknowledged } = await placeResting(context);
    const probe = await context.trader();
    probe.send({ ...order, quantity: String(dec(order.quantity).times(2)) });
    assert.equal((await probe.next('request_refused')).reason, 'duplicate_order');
    assert.deepEqual((await statusOf(probe, order.orderId)).orders[0]?.update, acknowledged);
  },

  async 'rejects an order that arrives after its send-by time'({ trader, restingOrder }) {
    const probe = await trader();
    const order = await restingOrder(probe);
    const { at } = await probe.ask({ type: 'ping' }, 'pong');
    probe.send({ ...order, sendBy: at - 1 });
    const { status, reason } = await updateFor(probe, order.orderId);
    assert.deepEqual({ status, reason }, { status: 'rejected', reason: 'late' });
  },

  async 'says when it does not know an order'({ trader }) {
    const probe = await trader();
    const orderId = crypto.randomUUID();
    const { orders, unknown } = await statusOf(probe, orderId);
    assert.deepEqual({ orders, unknown }, { orders: [], unknown: [orderId] });
    probe.send({ type: 'cancel', orderId });
    assert.equal((await probe.next('request_refused')).reason, 'unknown_order');
  },

  async 'applies an amend once, and refuses a late one'(context) {
    const { probe, order } = await placeResting(context);
    const { orderId, limitPrice, sendBy } = order;
    const quantity = String(dec(order.quantity).times(2));
    const amend = { type: 'amend', orderId, amendId: 'first', quantity, limitPrice, sendBy };
    probe.send(amend, amend, { ...amend, amendId: 'second', sendBy: 0 });
    const amended = await updateFor(probe, orderId);
    assert.deepEqual([amended.amendId, Number(amended.quantity)], ['first', Number(quantity)]);
    assert.deepEqual(await updateFor(probe, orderId), amended);
    const { amendId, reason } = await probe.next('request_refused');
    assert.deepEqual({ amendId, reason }, { amendId: 'second', reason: 'late' });
  },

  async 'answers commands before a ping that follows them'({ trader, restingOrder }) {
    const probe = await trader();
    const order = await restingOrder(probe);
    probe.send(order, { type: 'ping', id: 0 }, { type: 'order_status', id: 1, orderIds: [] });
    await probe.next('order_status_result');
    const seen = probe.unread
      .filter(
        (message) =>
          message.type === 'pong' || ('orderId' in message && message.orderId === order.orderId),
      )
      .map(({ type }) => type);
    assert.deepEqual(seen, ['order_update', 'pong']);
  },

  async 'reports the same fills by event, by order and by time'(context) {
    const probe = await context.trader();
    const order = {
      ...(await context.restingOrder(probe)),
      limitPrice: await context.boldPrice(probe),
    };
    const { at: since } = await probe.ask({ type: 'ping' }, 'pong');
    probe.send(order);
    const fill = await probe.next('fill');
    assert.equal(fill.orderId, order.orderId);
    assert.ok(dec(fill.price).lte(order.limitPrice), 'The fill is above the limit');

    const later = await context.trader();
    const [known] = (await statusOf(later, order.orderId)).orders;
    assert.deepEqual(
      known?.fills.filter(({ fillId }) => fillId === fill.fillId),
      [fill],
    );
    const total = sumOf(known.fills.map(({ quantity }) => quantity));
    assert.ok(total.eq(known.update.filledQuantity), 'The fills do not add up to filledQuantity');
    const { fills } = await later.ask({ type: 'fills', since }, 'fills_result');
    assert.deepEqual(
      fills.find(({ orderId }) => orderId === order.orderId),
      fill,
    );
  },
};
