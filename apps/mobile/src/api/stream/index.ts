export { connectStream } from './connection';
export { onNotification } from './events';
export {
  peekQuote,
  useBook,
  useBookPart,
  useMarketState,
  useQuote,
  useQuotePart,
  useQuotes,
} from './hooks';
