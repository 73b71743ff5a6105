export { countOf, fillText, orderText, quantityText, rateText, termsText } from './order-text';
export { SIDE_LOOKS, sideOptions } from './sides';
export { TradingSigns } from './TradingSigns';
