import type { Instrument } from '@sft/contract';
import type { ComponentProps, ReactNode } from 'react';
import { useInstrument } from '@/api/hooks/instruments';
import { Header, Loaded, Screen, Skeleton } from '@/components/ui';
import type { SteadyFacts } from './facts';
import { useOrderFacts } from './use-order-facts';

/** The ticket's frame while something that it needs is loading, or has failed to. */
export function Waiting({ query }: Pick<ComponentProps<typeof Loaded>, 'query'>) {
  return (
    <Screen dark header={<Header leading="close" />}>
      <Loaded
        query={query}
        skeleton={
          <>
            <Skeleton className="h-11 w-full rounded-pill" />
            <Skeleton className="h-16 w-full rounded-panel" />
            <Skeleton className="h-16 w-full rounded-panel" />
          </>
        }
      >
        {() => null}
      </Loaded>
    </Screen>
  );
}

type Render = (facts: SteadyFacts) => ReactNode;

export function WithFacts({ instrumentId, children }: { instrumentId: string; children: Render }) {
  const query = useInstrument(instrumentId);
  return query.data ? <Facts instrument={query.data}>{children}</Facts> : <Waiting query={query} />;
}

function Facts({ instrument, children }: { instrument: Instrument; children: Render }) {
  const facts = useOrderFacts(instrument);
  return facts.data ? children(facts.data) : <Waiting query={facts} />;
}
