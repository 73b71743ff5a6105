import {
  checkOrder,
  isConsentRefusal,
  ONE,
  orderTypesFor,
  type Numeric,
  type OrderDraft,
  type OrderType,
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
import { useEntryFields } from './use-entry-fields';
import type { TicketFacts } from './use-order-facts';

export type TicketForm = ReturnType<typeof useTicketForm>;

export function useTicketForm(facts: TicketFacts, opening: { side: Side; price?: string }) {
  const { instrument, market, balances } = facts;
  const linkedPrice = typedValue(opening.price ?? '');
  const opened = (side: Side) => ({
    size: openingSize(side, facts),
    price: linkedPrice ? priceToText(linkedPrice) : openingPrice(facts),
  });

  const offeredTypes = orderTypesFor(instrument.assetClass, market.phase);
  const [side, setSide] = useState(opening.side);
  const [type, setType] = useState<OrderType>(offeredTypes[0] ?? 'limit');
  const [acceptRisk, setAcceptRisk] = useState(false);
  const fields = useEntryFields(facts, opened(side));
  // The amount that "All" filled in. While it stands, a fund is sold by its units, leaving no speck.
  const [wholeHoldingText, setWholeHoldingText] = useState<string>();

  // Opened from a link, the ticket can be ahead of the first quote. Later ticks never move the limit.
  const [priced, setPriced] = useState(Boolean(market.price));
  if (!priced && market.price) {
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
  const { refusal, estimate } = checkOrder(draft, facts);

  return {
    facts,
    fields,
    draft,
    sellAll,
    estimate,
    /** What stops the order, apart from the consents that the review asks for. */
    obstacle: refusal && !isConsentRefusal(refusal) ? refusal : null,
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
      const text = sizeForShare(share, draft, facts) ?? openingSize(side, facts);
      const isWholeFund = side === 'sell' && entryOf(facts) === 'amount' && ONE.eq(share);
      setWholeHoldingText(isWholeFund && text ? text : undefined);
      fields.focus('size');
      fields.size.set(text);
    },
  };
}
