// How the app and the server's notifications word an order.
import {
  CLASS_RULES,
  dec,
  faceValueOf,
  formatMoney,
  formatQuantity,
  formatUnitPrice,
  isFundClass,
  isStockClass,
  ONE,
  type AssetClass,
  type Currency,
  type Numeric,
  type OrderStatus,
  type OrderType,
  type Side,
} from '@sft/domain';
import type { Translate } from './translate';

interface Traded {
  symbol: string;
  assetClass: AssetClass;
  currency: Currency;
}

/** A quantity as its market counts it: a bond by its face value. */
export function countOf({ assetClass }: Traded, quantity: Numeric): Numeric {
  return CLASS_RULES[assetClass].entry === 'face_value' ? faceValueOf(quantity) : quantity;
}

/** "100 shares", "0.05 BTC", "80.9998 units", "฿10,000 face value" */
export function quantityText(t: Translate, traded: Traded, quantity: Numeric): string {
  const { assetClass, symbol } = traded;
  const count = formatQuantity(countOf(traded, quantity));
  if (assetClass === 'crypto') return `${count} ${symbol}`;
  if (assetClass === 'bond') return t('orders.faceValue', { count });
  const unit = isStockClass(assetClass) ? 'share' : 'unit';
  return t(`orders.${unit}${ONE.eq(quantity) ? '' : 's'}`, { count });
}

interface OrderSize {
  type: OrderType;
  quantity?: Numeric | null;
  amount?: Numeric | null;
  limitPrice?: Numeric | null;
}

function sizeText(t: Translate, traded: Traded, { quantity, amount }: OrderSize): string {
  return amount ? formatMoney(amount, traded.currency) : quantityText(t, traded, quantity ?? '0');
}

/** "100 shares at ฿20.00", "100 shares at market", "฿1,000.00" */
export function termsText(t: Translate, traded: Traded, order: OrderSize): string {
  const size = sizeText(t, traded, order);
  if (order.type === 'amount') return size;
  const price = formatUnitPrice(order.limitPrice ?? '0', traded.currency, traded.assetClass);
  return t(`orders.at_${order.type}`, { size, price });
}

/** "Buy PTT · 100 shares at ฿20.00" */
export function orderText(t: Translate, traded: Traded, order: OrderSize & { side: Side }): string {
  return `${t(`orders.${order.side}`)} ${traded.symbol} · ${termsText(t, traded, order)}`;
}

/** "200 shares filled at an average of ฿19.95" */
export function tradedText(
  t: Translate,
  traded: Traded,
  quantity: Numeric,
  price: Numeric,
): string {
  return t(isFundClass(traded.assetClass) ? 'orders.filledAtNav' : 'orders.filledAt', {
    size: quantityText(t, traded, quantity),
    price: formatUnitPrice(price, traded.currency, traded.assetClass),
  });
}

interface Progress extends Pick<OrderSize, 'limitPrice'> {
  status: OrderStatus;
  filledQty: Numeric;
  avgPrice: Numeric | null;
}

/** What has traded, or null when the order's own terms say as much. */
export function fillText(t: Translate, order: Traded & Progress): string | null {
  const { status, avgPrice, limitPrice, filledQty } = order;
  if (!avgPrice || (status === 'filled' && limitPrice && dec(avgPrice).eq(limitPrice))) return null;
  return tradedText(t, order, filledQty, avgPrice);
}

/** "1 USD = ฿36.00" */
export const rateText = (currency: Currency, rateThb: Numeric): string =>
  `1 ${currency} = ${formatUnitPrice(rateThb, 'THB')}`;
