import { randomUUID } from 'node:crypto';
import type { Order, PlaceOrderBody } from '@sft/contract';
import type { Standin } from './standin';

type Resolution = Parameters<Standin['backend']['operations']['resolveOrder']>[0];
type Terms = Partial<PlaceOrderBody>;

/** An investor on a stand-in, whose calls return once the platform has had its say. */
export async function newTrader(standin: Standin, body?: Parameters<Standin['newInvestor']>[0]) {
  const investor = await standin.newInvestor(body);
  const { api, userId } = investor;
  // A device key spares each order a password hash.
  const { deviceKey } = await standin.backend.auth.addDeviceKey(userId);
  const confirmation = { deviceKey };

  async function latest({ id }: Pick<Order, 'id'>) {
    await standin.settle();
    return api.getOrder({ params: { id } });
  }

  /** The server's own reply, before the platform's. A limit buy of 100 PTT at 20 unless told otherwise. */
  const send = (terms: Terms = {}, key?: string) =>
    investor.order(
      {
        instrumentId: standin.idOf('PTT'),
        quantity: '100',
        limitPrice: '20',
        confirmation,
        ...terms,
      },
      key,
    );
  const place = async (terms?: Terms) => latest(await send(terms));

  async function fill(
    order: Order,
    quantity: string,
    price: string,
    fillId: string = randomUUID(),
  ) {
    await standin.sandbox.sendFill({ body: { orderId: order.id, quantity, price, fillId } });
    return latest(order);
  }

  return {
    ...investor,
    latest,
    send,
    place,
    fill,
    /** Places a limit order in PTT, and fills all of it at its limit. */
    trade: async (side: Order['side'], quantity: string, limitPrice: string) =>
      fill(await place({ side, quantity, limitPrice }), quantity, limitPrice),
    /** Ends the order as an operator's `resolve` does. */
    resolve: ({ id }: Order, fills: Resolution['fills'] = []) =>
      standin.backend.operations.resolveOrder(
        { orderId: id, fills },
        { reference: id, reason: 'By telephone', by: { operator: 'test' } },
      ),
    cancel: async ({ id }: Order) => latest(await api.cancelOrder({ params: { id } })),
    amend: async ({ id }: Order, change: Pick<Terms, 'quantity' | 'limitPrice'>) =>
      latest(await api.amendOrder({ params: { id }, body: { ...change, confirmation } })),
    holding: async (symbol = 'PTT') =>
      (await api.getPortfolio()).holdings.find((holding) => holding.symbol === symbol),
    notices: async () => (await api.listNotifications()).items,
    timeline: async ({ id }: Order) =>
      (await api.getOrderTimeline({ params: { id } })).items.map(({ kind }) => kind),
    withdraw: (amount: string) =>
      api.createTransfer({
        key: randomUUID(),
        body: { direction: 'withdraw', amount, currency: 'THB', confirmation },
      }),
  };
}
