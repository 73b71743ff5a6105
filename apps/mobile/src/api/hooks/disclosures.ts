import type { Disclosure, DisclosureTopic } from '@sft/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { refreshSubjects } from '../cache';
import { api } from '../client';

export const useDisclosures = () =>
  useQuery({ queryKey: ['disclosures'], queryFn: ({ signal }) => api.listDisclosures({ signal }) });

export const owedAmong = (disclosures: readonly Disclosure[], topics: readonly DisclosureTopic[]) =>
  disclosures.filter(({ topic, ackedAt }) => ackedAt === null && topics.includes(topic));

/** The topics that the user has yet to acknowledge. Until that is known, it is all of them. */
export function useOwedDisclosures(topics: readonly DisclosureTopic[]): readonly DisclosureTopic[] {
  const { data } = useDisclosures();
  return data ? owedAmong(data.items, topics).map(({ topic }) => topic) : topics;
}

export const useAckDisclosures = () =>
  useMutation({
    mutationFn: (disclosures: readonly Disclosure[]) =>
      Promise.all(
        disclosures.map(({ topic, version }) => api.ackDisclosure({ body: { topic, version } })),
      ),
    // Also after a refusal, which means that a newer version is out.
    onSettled: () => refreshSubjects('disclosures', 'orders'),
  });
