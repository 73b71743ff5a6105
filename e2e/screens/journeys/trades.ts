import { fillLatest } from '../../harness/trading';
import type { Stage } from '../stage';

/** Places a limit buy for the stage's investor, and fills `filled` of it. */
export async function buy(
  { standin, investor }: Stage,
  symbol: string,
  quantity: string,
  limitPrice: string,
  filled = quantity,
) {
  const instrumentId = standin.idOf(symbol);
  const order = await investor.order({ instrumentId, quantity, limitPrice, acceptRisk: true });
  await standin.settle();
  if (filled !== '0') await fillLatest(standin, investor, filled, limitPrice);
  return order;
}
