import { buyAndFill } from '../../harness/trading';
import type { Stage } from '../stage';

/** `buyAndFill` for the stage's investor. */
export const buy = (
  { standin, investor }: Stage,
  symbol: string,
  quantity: string,
  limitPrice: string,
  filled?: string,
) => buyAndFill(standin, investor, { symbol, quantity, limitPrice, filled });
