import { EQUAL_WEIGHTS_MODEL, type Instrument, type PlanOffer } from '@sft/contract';
import {
  dec,
  feeRateOf,
  isPlanFund,
  maxOf,
  MIN_MONTHLY_AMOUNT,
  type Numeric,
  percentOf,
  planMinimum,
  sumOf,
  ZERO,
} from '@sft/domain';
import type { PlansDeps } from './deps';
import type { PlanModel, Weight } from './schema';

/** An offer with what a plan keeps of it. */
export interface Offer extends PlanOffer {
  modelId: string;
  themeId: string | null;
  weights: Weight[];
}

export const percentText = (part: Numeric, whole: Numeric) =>
  (percentOf(part, whole) ?? ZERO).toFixed(2);

export const fundFields = ({ id, symbol, name, nameTh, assetClass }: Instrument) => ({
  instrumentId: id,
  symbol,
  name,
  nameTh,
  assetClass,
});

const canBeBought = (fund: Instrument) =>
  isPlanFund(fund) && fund.available && fund.control === 'normal' && fund.riskLevel !== null;

function termsOf({ catalog }: PlansDeps, weights: Weight[], minAmount: Numeric) {
  const targets = weights.map(({ instrumentId, weight }) => ({
    weight,
    instrument: catalog.require(instrumentId),
  }));
  const totalWeight = sumOf(weights.map(({ weight }) => weight));
  return {
    weights,
    minAmount: maxOf(dec(minAmount), planMinimum(targets)).toFixed(2),
    minMonthlyAmount: MIN_MONTHLY_AMOUNT,
    available: targets.length > 0 && targets.every(({ instrument }) => canBeBought(instrument)),
    funds: targets.map(({ instrument, weight }) => ({
      ...fundFields(instrument),
      targetPercent: percentText(weight, totalWeight),
      feeRate: feeRateOf(instrument).toFixed(),
    })),
  };
}

export function modelOffer(deps: PlansDeps, model: PlanModel): Offer {
  return {
    id: model.id,
    modelId: model.id,
    themeId: null,
    name: { en: model.name, th: model.nameTh },
    riskLevel: model.riskLevel,
    ...termsOf(deps, model.weights, model.minAmount),
  };
}

export async function themeOffer(deps: PlansDeps, themeId: string): Promise<Offer | undefined> {
  const theme = await deps.content.publishedTheme(themeId);
  if (!theme) return undefined;
  const weights = theme.instrumentIds.map((instrumentId) => ({ instrumentId, weight: '1' }));
  return {
    id: themeId,
    modelId: EQUAL_WEIGHTS_MODEL,
    themeId,
    name: theme.title,
    riskLevel: Math.max(
      1,
      ...theme.instrumentIds.map((id) => deps.catalog.require(id).riskLevel ?? 1),
    ),
    ...termsOf(deps, weights, ZERO),
  };
}
