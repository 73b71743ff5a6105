import type { Portfolio } from '@sft/contract';
import type { MessageKey } from '@sft/messages';
import { sliceColors } from '@sft/tokens';

export type Slice = Portfolio['allocation'][number]['slice'];

/** A class keeps its colour whatever else is held. */
export const colorOfSlice: Record<Slice, string> = {
  th_stock: sliceColors[0],
  us_stock: sliceColors[1],
  fund: sliceColors[2],
  tax_fund: sliceColors[3],
  crypto: sliceColors[4],
  hk_stock: sliceColors[5],
  offshore_fund: sliceColors[6],
  bond: sliceColors[7],
  cash: sliceColors[8],
};

export const nameOfSlice = (slice: Slice): MessageKey =>
  slice === 'cash' ? 'navigation.cash' : `terms.class_${slice}`;
