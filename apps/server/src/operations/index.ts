import { createAdjust, type AdjustDeps } from './adjust';
import { createReports } from './reports';
import { createResolving, type ResolveDeps } from './resolve';

export type { AdjustResult } from './adjust';
export { currencyOf, OperationRefused, type Correction } from './correction';
export type { Outcome } from './references';
export { REPORT_NAMES, reportColumns, type ReportName, type ReportRow } from './reports';

/** What only an operator does. None of it has a route. */
export function createOperations(deps: AdjustDeps & ResolveDeps) {
  return { adjust: createAdjust(deps), report: createReports(deps), ...createResolving(deps) };
}
