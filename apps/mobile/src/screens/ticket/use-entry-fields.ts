import { useState } from 'react';
import { useTypedNumber, type TypedNumber } from '@/components/keypad';
import { priceDecimals, sizeDecimals } from './entry';
import type { TicketFacts } from './use-order-facts';

export type FieldName = 'size' | 'price';

export interface EntryFields extends Record<FieldName, TypedNumber> {
  /** The field that the keypad types into. */
  active: FieldName;
  focus: (field: FieldName) => void;
}

export function useEntryFields(
  facts: TicketFacts,
  opening: Record<FieldName, string> & { active?: FieldName },
): EntryFields {
  const fields = {
    size: useTypedNumber({ decimals: sizeDecimals(facts), initial: opening.size }),
    price: useTypedNumber({ decimals: priceDecimals(facts), initial: opening.price }),
  };
  const [active, setActive] = useState(opening.active ?? 'size');
  function focus(field: FieldName) {
    setActive(field);
    // As when a text box selects its content: the next digit starts a new number.
    fields[field].set(fields[field].text);
  }
  return { ...fields, active, focus };
}
