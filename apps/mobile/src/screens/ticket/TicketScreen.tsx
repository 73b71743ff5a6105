import type { Side } from '@sft/domain';
import { useState } from 'react';
import { useParams } from '@/navigation/hooks';
import { TicketEntry } from './TicketEntry';
import { TicketReview } from './TicketReview';
import type { TicketFacts } from './use-order-facts';
import { useTicketForm } from './use-ticket-form';
import { WithFacts } from './WithFacts';

export function TicketScreen() {
  const { instrumentId, side, price } = useParams<'Ticket'>();
  return (
    <WithFacts key={`${instrumentId} ${side} ${price}`} instrumentId={instrumentId}>
      {(facts) => <Ticket facts={facts} side={side === 'sell' ? 'sell' : 'buy'} price={price} />}
    </WithFacts>
  );
}

function Ticket({ facts, ...opening }: { facts: TicketFacts; side: Side; price?: string }) {
  const form = useTicketForm(facts, opening);
  const [reviewing, setReviewing] = useState(false);
  return reviewing ? (
    <TicketReview form={form} onBack={() => setReviewing(false)} />
  ) : (
    <TicketEntry form={form} onReview={() => setReviewing(true)} />
  );
}
