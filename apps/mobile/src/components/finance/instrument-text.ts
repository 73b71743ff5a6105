import { CURRENCY_SIGNS, formatPrice, type Currency, type Numeric } from '@sft/domain';
import type { Language } from '@sft/messages';

export function instrumentName(
  { name, nameTh }: { name: string; nameTh: string | null },
  language: Language,
): string {
  return (language === 'th' && nameTh) || name;
}

/** "฿20.50", "$182.3456" */
export const formatUnitPrice = (price: Numeric, currency: Currency): string =>
  `${CURRENCY_SIGNS[currency]}${formatPrice(price)}`;
