import { useState } from 'react';
import { useParams } from '@/navigation/hooks';
import type { SteadyFacts } from './facts';
import { TicketEntry } from './TicketEntry';
import { TicketReview } from './TicketReview';
import { useTicketForm, type Opening } from './use-ticket-form';
import { WithFacts } from './WithFacts';

export function TicketScreen() {
  const { instrumentId, side, size, price } = useParams<'Ticket'>();
  const opening: Opening = { side: side === 'sell' ? 'sell' : 'buy', size, price };
  return (
    <WithFacts key={[instrumentId, side, size, price].join()} instrumentId={instrumentId}>
      {(facts) => <Ticket facts={facts} opening={opening} />}
    </WithFacts>
  );
}

function Ticket({ facts, opening }: { facts: SteadyFacts; opening: Opening }) {
  const form = useTicketForm(facts, opening);
  const [reviewing, setReviewing] = useState(false);
  return reviewing ? (
    <TicketReview form={form} onBack={() => setReviewing(false)} />
  ) : (
    <TicketEntry form={form} onReview={() => setReviewing(true)} />
  );
}
