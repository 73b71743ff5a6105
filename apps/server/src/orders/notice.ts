import type { Language } from '@sft/contract';
import { formatPrice, formatQuantity } from '@sft/domain';
import { inBothLanguages, refusalText, translate } from '@sft/messages';
import type { NewNotification } from '../notifications';
import { averagePriceOf } from './present';
import type { OrderRow } from './schema';

function outcomeOf({ status }: OrderRow, hasJustEnded: boolean) {
  if (status !== 'filled' && status !== 'cancelled' && status !== 'rejected') return 'partly';
  return hasJustEnded ? status : 'late';
}

function bodyOf(order: OrderRow, language: Language, hasJustEnded: boolean): string {
  const traded =
    order.filledQty !== '0' &&
    translate(language, 'orderNotices.traded', {
      quantity: formatQuantity(order.filledQty),
      price: formatPrice(averagePriceOf(order)),
      currency: order.currency,
    });
  const why = hasJustEnded && order.reason && refusalText(language, order.reason);
  return [traded, why].filter(Boolean).join(' ');
}

/** For an order that has traded or ended. */
export function noticeOf(order: OrderRow, symbol: string, hasJustEnded: boolean): NewNotification {
  return {
    userId: order.userId,
    type: 'fill',
    subject: { kind: 'order', id: order.id },
    title: inBothLanguages((language) =>
      translate(language, `orderNotices.${outcomeOf(order, hasJustEnded)}`, {
        order: translate(language, `orderNotices.${order.side}`, { symbol }),
      }),
    ),
    body: inBothLanguages((language) => bodyOf(order, language, hasJustEnded)),
  };
}
