import type { Instrument, Language, Order } from '@sft/contract';
import { cumulativeAmounts, dec, isLive, payCurrencyOf, roundHalfUp } from '@sft/domain';
import { refusalText } from '@sft/messages';
import { MAIN_BOOK } from '../ledger';
import type { OrderRow } from './schema';

const NO_MONEY = '0.00';

export const money = (amount: string) => (amount === '0' ? NO_MONEY : dec(amount).toFixed(2));

export function averagePriceOf({ filledQty, filledValue, type }: OrderRow) {
  // A fund's units are cut at four places, so more places would show a NAV that never was.
  return roundHalfUp(dec(filledValue).div(filledQty), type === 'amount' ? 4 : 8);
}

export function present(order: OrderRow, instrument: Instrument, language: Language): Order {
  const { status, reason, amend } = order;
  const isBuy = order.side === 'buy';
  const traded = order.filledQty === '0' ? null : cumulativeAmounts(order, order);
  const cashMoved = traded?.total.toFixed(2) ?? NO_MONEY;
  return {
    id: order.id,
    userId: order.userId,
    planId: order.book === MAIN_BOOK ? null : order.book,
    instrumentId: order.instrumentId,
    symbol: instrument.symbol,
    name: instrument.name,
    nameTh: instrument.nameTh,
    assetClass: order.assetClass,
    currency: order.currency,
    cashCurrency: payCurrencyOf(order.currency),
    side: order.side,
    type: order.type,
    // A sale by amount keeps in `quantity` the units that cap it, which the investor never asked for.
    quantity: order.amount ? null : order.quantity,
    amount: order.amount && money(order.amount),
    limitPrice: order.limitPrice,
    fee: isLive(status) ? money(order.estimatedFee) : (traded?.fee.toFixed(2) ?? NO_MONEY),
    fxRate: order.fxRate,
    status,
    filledQty: order.filledQty,
    avgPrice: traded && averagePriceOf(order).toFixed(),
    reason,
    rejectReason: status === 'rejected' && reason ? refusalText(language, reason) : null,
    queued: order.sendAt !== null,
    sendAt: order.sendAt?.toISOString() ?? null,
    pending: status === 'submitted' && order.sendAt === null,
    cancelRequested: order.cancelRequested && isLive(status),
    pendingAmend: amend && { quantity: amend.quantity, limitPrice: amend.limitPrice },
    held: isBuy ? money(order.held) : NO_MONEY,
    spent: isBuy ? cashMoved : NO_MONEY,
    released: isBuy ? money(order.released) : NO_MONEY,
    heldQty: isBuy ? '0' : order.held,
    proceeds: isBuy ? NO_MONEY : cashMoved,
    navDate: order.navDate,
    settlementDate: order.settlesOn,
    version: order.version,
    createdAt: order.createdAt.toISOString(),
    updatedAt: order.updatedAt.toISOString(),
  };
}
