import {
  dec,
  localTime,
  maxOf,
  ONE,
  payCurrencyOf,
  settlementDateFor,
  takeFromPosition,
  toThb,
  ZERO,
  type Decimal,
  type Position,
} from '@sft/domain';
import type { Books, Cause } from '../ledger';
import { cashAccountOf, unitsAccountOf } from './accounts';
import type { OrdersDeps } from './deps';
import type { FillRow, OrderRow } from './schema';
import type { TradeMove } from './step';

function postPurchase(
  books: Books,
  order: OrderRow,
  trade: TradeMove,
  cause: Cause,
  rate: Decimal,
) {
  const [cash, units] = [cashAccountOf(order), unitsAccountOf(order)];
  const { total, fee, value } = trade.amounts;
  const toVenue = total.minus(fee);
  books.pay(cash, toVenue, 'venue', cause, trade.fromHeld);
  books.pay(cash, fee, 'fees', cause, maxOf(trade.fromHeld.minus(toVenue), ZERO));

  const quantity = dec(trade.fill.quantity);
  const bought: Position = { quantity, cost: trade.value, costThb: toThb(value, rate) };
  // Units that only repay a debt of units never join the holding, and nor does their cost.
  const { left: kept } = takeFromPosition(bought, books.balance(units).owed);
  books.receive(units, quantity, 'venue', cause);
  books.addCost(units, kept.cost, kept.costThb);
}

/** Returns the realised gain. */
function postSale(books: Books, order: OrderRow, trade: TradeMove, cause: Cause): Decimal {
  const [cash, units] = [cashAccountOf(order), unitsAccountOf(order)];
  const { available, held, owed, cost, costThb } = books.balance(units);
  const quantity = maxOf(available.plus(held).minus(owed), ZERO);
  const { removed } = takeFromPosition({ quantity, cost, costThb }, trade.fill.quantity);
  books.pay(units, dec(trade.fill.quantity), 'venue', cause, trade.fromHeld);
  books.addCost(units, removed.cost.neg(), removed.costThb.neg());

  const { total, fee } = trade.amounts;
  books.receive(cash, total.plus(fee), 'venue', cause);
  books.pay(cash, fee, 'fees', cause);
  return trade.value.minus(removed.cost);
}

/** Moves a fill's cash, units and cost, and returns its record. */
export function postTrade(
  { catalog, rates }: Pick<OrdersDeps, 'catalog' | 'rates'>,
  books: Books,
  order: OrderRow,
  trade: TradeMove,
): FillRow {
  const { fill, amounts } = trade;
  const filledAt = new Date(fill.at);
  const calendar = catalog.calendarOf(order.assetClass);
  const tradeDate = localTime(filledAt, calendar.zone).day;
  const instrument = catalog.get(order.instrumentId) ?? order;
  const settlesOn = settlementDateFor(instrument, calendar, order.navDate ?? tradeDate);
  const latestRate = payCurrencyOf(order.currency) === 'USD' ? rates.latest('USD')?.rateThb : null;
  const rateThb = dec(latestRate ?? order.fxRate ?? ONE);

  let realisedGain = null;
  if (order.side === 'buy') {
    postPurchase(books, order, trade, { kind: 'buy', id: order.id, settlesOn }, rateThb);
  } else {
    realisedGain = postSale(books, order, trade, { kind: 'sale', id: order.id, settlesOn });
  }

  return {
    assetClass: order.assetClass,
    fillId: fill.fillId,
    orderId: order.id,
    orderVersion: trade.version,
    userId: order.userId,
    book: order.book,
    instrumentId: order.instrumentId,
    side: order.side,
    quantity: dec(fill.quantity).toFixed(),
    currency: order.currency,
    price: dec(fill.price).toFixed(),
    value: trade.value.toFixed(),
    realisedGain: realisedGain?.toFixed() ?? null,
    accruedInterest: amounts.accruedInterest.toFixed(),
    fee: amounts.fee.toFixed(),
    cash: amounts.total.toFixed(),
    rateThb: rateThb.toFixed(),
    tradeDate,
    settlesOn,
    filledAt,
  };
}
