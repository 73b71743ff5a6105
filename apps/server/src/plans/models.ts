import { dec } from '@sft/domain';
import { eq } from 'drizzle-orm';
import type { Session, Tx } from '../database';
import { planModels, type PlanModel } from './schema';

export interface ModelChanges {
  added: string[];
  changed: string[];
  unchanged: string[];
}

export const readModels = (session: Session) =>
  session.orm.select().from(planModels).orderBy(planModels.riskLevel, planModels.id);

export async function readModel(session: Session, id: string): Promise<PlanModel | undefined> {
  const [model] = await session.orm.select().from(planModels).where(eq(planModels.id, id));
  return model;
}

const meaningOf = ({ riskLevel, name, nameTh, minAmount, weights }: PlanModel) =>
  JSON.stringify([
    [riskLevel, name, nameTh, dec(minAmount)],
    weights.map(({ instrumentId, weight }) => [instrumentId, dec(weight)]),
  ]);

/** Adds or replaces these models and leaves the others. Running plans follow at their next date. */
export async function loadModels(tx: Tx, models: readonly PlanModel[]): Promise<ModelChanges> {
  const known = new Map((await readModels(tx)).map((model) => [model.id, meaningOf(model)]));
  const changes: ModelChanges = { added: [], changed: [], unchanged: [] };
  for (const model of models) {
    if (known.get(model.id) === meaningOf(model)) {
      changes.unchanged.push(model.id);
      continue;
    }
    changes[known.has(model.id) ? 'changed' : 'added'].push(model.id);
    await tx.orm
      .insert(planModels)
      .values(model)
      .onConflictDoUpdate({ target: planModels.id, set: model });
  }
  return changes;
}
