import type { Language } from '@sft/contract';
import { inBothLanguages, refusalText, tradedText, translate, type Translate } from '@sft/messages';
import type { NewNotification } from '../notifications';
import { averagePriceOf } from './present';
import type { OrderRow } from './schema';

function outcomeOf({ status }: OrderRow, hasJustEnded: boolean) {
  if (status !== 'filled' && status !== 'cancelled' && status !== 'rejected') return 'partly';
  return hasJustEnded ? status : 'late';
}

function bodyOf(order: OrderRow, symbol: string, language: Language, hasJustEnded: boolean) {
  const t: Translate = (key, params) => translate(language, key, params);
  const traded =
    order.filledQty !== '0' &&
    tradedText(t, { ...order, symbol }, order.filledQty, averagePriceOf(order));
  const why = hasJustEnded && order.reason && refusalText(language, order.reason);
  return [traded, why].filter(Boolean).join('\n');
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
    body: inBothLanguages((language) => bodyOf(order, symbol, language, hasJustEnded)),
  };
}
