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
