import {
  CURRENCY_SIGNS,
  formatNumber,
  formatPrice,
  isFundClass,
  type AssetClass,
  type Currency,
  type Numeric,
} from '@sft/domain';
import type { Language } from '@sft/messages';

export function instrumentName(
  { name, nameTh }: { name: string; nameTh: string | null },
  language: Language,
): string {
  return (language === 'th' && nameTh) || name;
}

const NAV_DECIMALS = 4;

/** "20.50". Given a fund's class it writes a NAV, which always has four places: "24.3170". */
export function formatQuotedPrice(price: Numeric, assetClass?: AssetClass): string {
  const isNav = assetClass !== undefined && isFundClass(assetClass);
  return isNav ? formatNumber(price, NAV_DECIMALS) : formatPrice(price);
}

/** "฿20.50" */
export const formatUnitPrice = (price: Numeric, currency: Currency, assetClass?: AssetClass) =>
  CURRENCY_SIGNS[currency] + formatQuotedPrice(price, assetClass);
