export { connectStream } from './connection';
export { onNotification } from './events';
export { useBookPart, useMarketState, useQuotePart, useQuotes } from './hooks';
