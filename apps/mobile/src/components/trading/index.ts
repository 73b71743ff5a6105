export { countOf, quantityText, termsText } from './order-text';
export { TradingSigns } from './TradingSigns';
