export const ASSET_CLASSES = [
  'th_stock',
  'us_stock',
  'hk_stock',
  'crypto',
  'fund',
  'tax_fund',
  'offshore_fund',
  'bond',
] as const;

export type AssetClass = (typeof ASSET_CLASSES)[number];

export const CASH_CURRENCIES = ['THB', 'USD'] as const;
export type CashCurrency = (typeof CASH_CURRENCIES)[number];

/** What an instrument can be priced in. */
export type Currency = CashCurrency | 'HKD';

/** Hong Kong orders are priced in HKD and paid from USD. */
export function payCurrencyOf(currency: Currency): CashCurrency {
  return currency === 'THB' ? 'THB' : 'USD';
}

export function isFundClass(assetClass: AssetClass): boolean {
  return assetClass === 'fund' || assetClass === 'tax_fund' || assetClass === 'offshore_fund';
}

export function isStockClass(assetClass: AssetClass): boolean {
  return assetClass === 'th_stock' || assetClass === 'us_stock' || assetClass === 'hk_stock';
}
