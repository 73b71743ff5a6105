import { type AssetClass, type Currency, isFundClass } from '../asset-class';
import { dec, decimalPlaces, type Numeric, roundHalfUp } from '../decimal';

// Thai and English write numbers alike, so nothing here takes a language.

export const CURRENCY_SIGNS: Record<Currency, string> = { THB: '฿', USD: '$', HKD: 'HK$' };

export interface NumberStyle {
  /** Shows "+" before a value above zero. */
  signed?: boolean;
}

function write(value: Numeric, decimals: number, { signed }: NumberStyle, prefix = ''): string {
  const rounded = roundHalfUp(value, decimals);
  const [whole = '', fraction] = rounded.abs().toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(?:\d{3})+$)/g, ',');
  const sign = rounded.lt('0') ? '-' : signed && rounded.gt('0') ? '+' : '';
  return `${sign}${prefix}${grouped}${fraction ? `.${fraction}` : ''}`;
}

/** "2,000.15" */
export function formatNumber(value: Numeric, decimals = 2, style: NumberStyle = {}): string {
  return write(value, decimals, style);
}

/** "฿2,000.15", "-$3.20", "+฿50.00" */
export function formatMoney(value: Numeric, currency: Currency, style: NumberStyle = {}): string {
  return write(value, 2, style, CURRENCY_SIGNS[currency]);
}

/** Two decimals, and as many more as the price has, up to `maxDecimals`: "20.50", "12.3457". */
export function formatPrice(
  value: Numeric,
  { maxDecimals = 4, ...style }: NumberStyle & { maxDecimals?: number } = {},
): string {
  return write(value, Math.max(2, decimalPlaces(roundHalfUp(value, maxDecimals))), style);
}

/** No trailing zeros: "1,200", "80.9998", "0.00125". */
export function formatQuantity(value: Numeric, style: NumberStyle = {}): string {
  return write(value, decimalPlaces(roundHalfUp(value, 8)), style);
}

/** Takes percentage points: `formatPercent('2.5', { signed: true })` is "+2.50%". */
export function formatPercent(
  percent: Numeric,
  { decimals = 2, ...style }: NumberStyle & { decimals?: number } = {},
): string {
  return `${write(percent, decimals, style)}%`;
}

/** Takes a fraction, such as a fee or coupon rate: 0.0000749 is "0.00749%". */
export function formatRate(fraction: Numeric): string {
  return `${formatQuantity(dec(fraction).times('100'))}%`;
}

const MAGNITUDES = [
  ['T', '1e12'],
  ['B', '1e9'],
  ['M', '1e6'],
  ['K', '1e3'],
] as const;

/** For volumes and chart axes: "950", "12.5K", "3.42M". */
export function formatCompact(value: Numeric): string {
  const rounded = dec(value).prec(3);
  const [suffix, size] = MAGNITUDES.find(([, from]) => rounded.abs().gte(from)) ?? ['', '1'];
  return `${formatQuantity(rounded.div(size))}${suffix}`;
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
