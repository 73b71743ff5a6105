import {
  checkOrder,
  isConsentRefusal,
  ONE,
  orderTypesFor,
  type Numeric,
  type OrderDraft,
  type OrderType,
  type Refusal,
  type Side,
} from '@sft/domain';
import { useState } from 'react';
import {
  entryOf,
  openingPrice,
  openingSize,
  priceToText,
  sizeForShare,
  sizeOf,
  typedValue,
} from './entry';
import { factsNow, useLive, type SteadyFacts, type TicketFacts } from './facts';
import { useEntryFields } from './use-entry-fields';

export type TicketForm = ReturnType<typeof useTicketForm>;

/** What a link asks the ticket to open with. */
export interface Opening {
  side: Side;
  size?: string;
  price?: string;
}

/** What stops the order, apart from the consents that the review asks for. */
export function obstacleOf(draft: OrderDraft, facts: TicketFacts): Refusal | null {
  const { refusal } = checkOrder(draft, facts);
  return refusal && !isConsentRefusal(refusal) ? refusal : null;
}

/** Holds what the investor chose. No tick changes it: the parts that judge it follow the prices. */
export function useTicketForm(facts: SteadyFacts, opening: Opening) {
  const { instrument, market, balances } = facts;
  function opened(side: Side) {
    const [size, price] = [opening.size, opening.price].map((text) => typedValue(text ?? ''));
    return {
      size: size?.toString() ?? openingSize(side, factsNow(facts)),
      price: price ? priceToText(price) : openingPrice(factsNow(facts)),
    };
  }

  const offeredTypes = orderTypesFor(instrument.assetClass, market.phase);
  const [side, setSide] = useState(opening.side);
  const [type, setType] = useState<OrderType>(offeredTypes[0] ?? 'limit');
  const [acceptRisk, setAcceptRisk] = useState(false);
  const fields = useEntryFields(facts, opened(side));
  // The amount that "All" filled in. While it stands, a fund is sold by its units, leaving no speck.
  const [wholeHoldingText, setWholeHoldingText] = useState<string>();

  // Opened from a link, the ticket can be ahead of the first quote. Later ticks never move the limit.
  const hasQuote = useLive(facts, (live) => Boolean(live.market.price));
  const [priced, setPriced] = useState(hasQuote);
  if (!priced && hasQuote) {
    setPriced(true);
    if (fields.price.text === '') fields.price.set(opened(side).price);
    if (instrument.assetClass === 'crypto') fields.size.set(opened(side).size);
  }

  const sellAll = side === 'sell' && fields.size.text === wholeHoldingText;
  const draft: OrderDraft = {
    side,
    type,
    acceptRisk,
    limitPrice: type === 'limit' ? typedValue(fields.price.text) : null,
    ...(sellAll ? { quantity: balances.units } : sizeOf(fields.size.text, facts)),
  };

  return {
    facts,
    fields,
    draft,
    sellAll,
    // A type that a change of phase withdrew stays chosen, with its refusal: it is never swapped.
    types: offeredTypes.includes(type) ? offeredTypes : [...offeredTypes, type],
    setSide,
    setAcceptRisk,
    setType(next: OrderType) {
      setType(next);
      fields.focus('size');
    },
    limitAt(price: Numeric) {
      setType('limit');
      fields.price.set(priceToText(price));
    },
    takeShare(share: Numeric) {
      const live = factsNow(facts);
      const text = sizeForShare(share, draft, live) ?? openingSize(side, live);
      const isWholeFund = side === 'sell' && entryOf(facts) === 'amount' && ONE.eq(share);
      setWholeHoldingText(isWholeFund && text ? text : undefined);
      fields.focus('size');
      fields.size.set(text);
    },
  };
}
