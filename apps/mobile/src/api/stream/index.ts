export { connectStream } from './connection';
export { onNotification } from './events';
export {
  peekPrices,
  useBookPart,
  useDerived,
  useMarketState,
  usePrice,
  useQuotePart,
  useQuotes,
} from './hooks';
