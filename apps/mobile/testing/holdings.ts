import { standin } from './app';

/** An investor who began with 10,000 baht and bought 100 PTT at 20. */
export async function newShareholder() {
  const investor = await standin.newInvestor();
  const trade = { quantity: '100', price: '20' };
  const order = await investor.order({
    instrumentId: standin.idOf('PTT'),
    quantity: trade.quantity,
    limitPrice: trade.price,
  });
  await standin.settle();
  await standin.sandbox.sendFill({ body: { orderId: order.id, fillId: order.id, ...trade } });
  return investor;
}
