import type { Refusal } from '@sft/domain';
import { useState } from 'react';
import { useTypedNumber, type TypedNumber } from '@/components/keypad';
import { priceDecimals, sizeDecimals } from './entry';
import { factsNow, type SteadyFacts } from './facts';

export type FieldName = 'size' | 'price';

export interface EntryFields extends Record<FieldName, TypedNumber> {
  /** The field that the keypad types into. */
  active: FieldName;
  focus: (field: FieldName) => void;
}

/** A field that is only empty is not at fault yet. */
export function fieldAtFault(refusal: Refusal | null): FieldName | null {
  if (refusal?.code === 'required') return null;
  if (refusal?.field === 'limitPrice') return 'price';
  return refusal?.field === 'quantity' || refusal?.field === 'amount' ? 'size' : null;
}

export function useEntryFields(
  facts: SteadyFacts,
  opening: Record<FieldName, string> & { active?: FieldName },
): EntryFields {
  const fields = {
    size: useTypedNumber({ decimals: sizeDecimals(facts), initial: opening.size }),
    price: useTypedNumber({ decimals: priceDecimals(factsNow(facts)), initial: opening.price }),
  };
  const [active, setActive] = useState(opening.active ?? 'size');
  function focus(field: FieldName) {
    setActive(field);
    // As when a text box selects its content: the next digit starts a new number.
    fields[field].set(fields[field].text);
  }
  return { ...fields, active, focus };
}
