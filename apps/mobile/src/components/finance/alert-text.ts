import type { Alert } from '@sft/contract';
import { formatUnitPrice } from '@sft/domain';
import type { Translate } from '@/i18n';

/** "At or above ฿30.00" */
export function alertText(t: Translate, { condition, price, instrument }: Alert): string {
  return t(`notifications.alert_${condition}`, {
    price: formatUnitPrice(price, instrument.currency, instrument.assetClass),
  });
}
