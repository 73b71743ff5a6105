import type { Feature } from '../foundation';
import { createAdjust, type AdjustDeps } from './adjust';

export type { AdjustResult, Posting } from './adjust';
export { currencyOf, OperationRefused, type Correction } from './correction';

export interface Operations extends Feature {
  adjust: ReturnType<typeof createAdjust>;
}

export function createOperations(deps: AdjustDeps): Operations {
  return { adjust: createAdjust(deps) };
}
