import { dec, isPlanFund, sumOf } from '@sft/domain';
import { instrumentIdOf } from '@sft/server';
import { CommandError } from '../command-error';
import type { Draft } from './draft';
import type { ModelRow } from './layouts';

export type Model = ModelRow['model'] & { weights: { instrumentId: string; weight: string }[] };

/** Gathers one row per fund into models, each with the line on which it starts. */
export function gatherModels(rows: (ModelRow & { line: number })[], draft: Draft) {
  const models = new Map<string, { line: number; terms: string; model: Model }>();
  for (const { line, model, symbol, weight } of rows) {
    const refuse = (why: string) => new CommandError(`line ${line}: ${why}`);
    const fund = draft.find('fund', symbol);
    if (!fund) throw refuse(`the catalog has no fund ${symbol}.`);
    if (!isPlanFund(fund) || fund.riskLevel === null) {
      throw refuse(
        `${symbol} cannot be in a plan, which takes rated Thai funds that are not tax-saving.`,
      );
    }
    if (dec(weight).eq(0)) throw refuse(`${symbol} has no weight.`);

    const terms = JSON.stringify(model);
    const entry = models.get(model.id) ?? { line, terms, model: { ...model, weights: [] } };
    models.set(model.id, entry);
    if (entry.terms !== terms)
      throw refuse(`${model.id} is described differently on line ${entry.line}.`);
    const instrumentId = instrumentIdOf('fund', symbol);
    if (entry.model.weights.some((other) => other.instrumentId === instrumentId)) {
      throw refuse(`${symbol} is in ${model.id} twice.`);
    }
    entry.model.weights.push({ instrumentId, weight });
  }

  for (const { line, model } of models.values()) {
    const percent = sumOf(model.weights.map(({ weight }) => dec(weight))).times(100);
    if (percent.eq(100)) continue;
    throw new CommandError(
      `line ${line}: the weights of ${model.id} sum to ${percent.toString()}%, not 100%.`,
    );
  }
  return [...models.values()];
}
