export { SIDE_LOOKS, sideOptions } from './sides';
export { TradingSigns } from './TradingSigns';
