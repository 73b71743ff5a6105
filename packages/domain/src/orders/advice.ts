import { dec, type Decimal, percentOf } from '../decimal';
import { formatPercent, formatPrice } from '../format/number';
import { type Refusal, refusalOf } from '../refusal';
import { checkTrade } from './check';
import type { OrderDraft, TradeFacts } from './draft';
import { ceilToTick } from '../prices/ticks';
import { ticksOf } from './price-limits';

const FAR_THROUGH_MARKET_PERCENT = 5;

function farThroughMarket({ side, type, limitPrice }: OrderDraft, { market }: TradeFacts) {
  const going = (side === 'buy' ? market.bestOffer : market.bestBid) ?? market.price;
  if (type !== 'limit' || !limitPrice || !going) return null;
  const worseBy = side === 'buy' ? dec(limitPrice).minus(going) : dec(going).minus(limitPrice);
  const percent = percentOf(worseBy, going);
  if (!percent || percent.lt(FAR_THROUGH_MARKET_PERCENT)) return null;
  return refusalOf(
    side === 'buy' ? 'limit_far_above_market' : 'limit_far_below_market',
    { percent: formatPercent(percent, { decimals: 1 }), price: formatPrice(going) },
    'limitPrice',
  );
}

/** Worth a second look, but no reason to refuse. They are worded as refusals are. */
export function orderWarnings(draft: OrderDraft, facts: TradeFacts): Refusal[] {
  const sellsTaxFund = draft.side === 'sell' && facts.instrument.assetClass === 'tax_fund';
  return [farThroughMarket(draft, facts), sellsTaxFund ? refusalOf('tax_fund_sale') : null].filter(
    (warning) => warning !== null,
  );
}

/** When only the larger hold of a buy without a limit does not fit: a limit price that does. */
export function affordableLimitPrice(draft: OrderDraft, facts: TradeFacts): Decimal | null {
  const going = facts.market.bestOffer ?? facts.market.price;
  if (draft.side !== 'buy' || draft.type === 'limit' || !going) return null;
  if (checkTrade(draft, facts).refusal?.code !== 'insufficient_cash') return null;
  const limitPrice = ceilToTick(ticksOf(facts), going);
  return checkTrade({ ...draft, type: 'limit', limitPrice }, facts).ok ? limitPrice : null;
}
