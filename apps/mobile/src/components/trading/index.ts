export {
  countOf,
  quantityText,
  sizeText,
  termsText,
  type OrderSize,
  type Traded,
} from './order-text';
export { TradingSigns } from './TradingSigns';
