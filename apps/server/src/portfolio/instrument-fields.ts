import type { Instrument } from '@sft/contract';

/** What a row needs to show its instrument without a second request. */
export const instrumentFields = ({
  id,
  symbol,
  name,
  nameTh,
  assetClass,
  currency,
}: Instrument) => ({
  instrumentId: id,
  symbol,
  name,
  nameTh,
  assetClass,
  currency,
});
