// Turns what is typed into a draft, and suggests what to type. Judging a draft is the domain's job.
import {
  bondUnitsOf,
  CLASS_RULES,
  dec,
  decimalPlaces,
  floorToTick,
  maxOf,
  mostThatFits,
  parseNumber,
  quantityStep,
  stepPrice,
  stepQuantity,
  ticksOf,
  truncate,
  ZERO,
  type Decimal,
  type Numeric,
  type OrderDraft,
} from '@sft/domain';
import { countOf } from '@sft/messages';
import type { SteadyFacts, TicketFacts } from './facts';

export type Direction = 1 | -1;
type Unsized = Pick<OrderDraft, 'side' | 'type' | 'limitPrice'>;

export const entryOf = ({ instrument }: SteadyFacts) => CLASS_RULES[instrument.assetClass].entry;

export function sizeDecimals(facts: SteadyFacts): number {
  return entryOf(facts) === 'amount'
    ? 2
    : CLASS_RULES[facts.instrument.assetClass].quantityDecimals;
}

export function priceDecimals(facts: TicketFacts): number {
  return Math.max(2, ...ticksOf(facts).map(({ tick }) => decimalPlaces(dec(tick))));
}

/** Null for nothing yet, such as "" or "0." */
export function typedValue(text: string): Decimal | null {
  const parsed = parseNumber(text);
  return parsed.ok ? parsed.value : null;
}

export function sizeOf(text: string, facts: SteadyFacts): Pick<OrderDraft, 'quantity' | 'amount'> {
  const value = typedValue(text);
  if (entryOf(facts) === 'amount') return { amount: value };
  return { quantity: value && entryOf(facts) === 'face_value' ? bondUnitsOf(value) : value };
}

export const quantityToText = (quantity: Numeric, { instrument }: SteadyFacts): string =>
  dec(countOf(instrument, quantity)).toString();

export const priceToText = (price: Numeric): string =>
  dec(price).toFixed(Math.max(2, decimalPlaces(dec(price))));

/** A lot; for a coin, whose own step is a speck, the power of ten worth 100 to 1,000 baht. */
function handyStep(facts: TicketFacts): Decimal {
  const step = quantityStep(facts.instrument);
  const { price } = facts.market;
  if (sizeDecimals(facts) === 0 || !price) return step;
  return maxOf(dec(`1e${2 - dec(price).e}`), step);
}

/** One step, or all that there is to sell if that is less. Funds start empty. */
export function openingSize(side: OrderDraft['side'], facts: TicketFacts): string {
  if (entryOf(facts) === 'amount') return '';
  const step = handyStep(facts);
  const { units } = facts.balances;
  return quantityToText(side === 'sell' && ZERO.lt(units) && step.gt(units) ? units : step, facts);
}

export function openingPrice(facts: TicketFacts): string {
  const { price } = facts.market;
  return price ? priceToText(floorToTick(ticksOf(facts), price)) : '';
}

export function steppedSize(text: string, direction: Direction, facts: TicketFacts): string {
  const { quantity } = sizeOf(text, facts);
  return quantityToText(stepQuantity(quantity ?? ZERO, handyStep(facts), direction), facts);
}

export function steppedPrice(text: string, direction: Direction, facts: TicketFacts): string {
  const price = typedValue(text);
  return price ? priceToText(stepPrice(ticksOf(facts), price, direction)) : openingPrice(facts);
}

/** The size that a share of the free cash or holding allows, or null when not even one step fits. */
export function sizeForShare(share: Numeric, draft: Unsized, facts: TicketFacts): string | null {
  const most = mostThatFits(draft, facts, share);
  if (entryOf(facts) !== 'amount') return most.gt(ZERO) ? quantityToText(most, facts) : null;
  const amount = draft.side === 'buy' ? most : truncate(most.times(facts.market.price ?? ZERO), 2);
  return amount.gt(ZERO) ? amount.toString() : null;
}
