import type { Confirmation } from '@sft/contract';
import { useQuery } from '@tanstack/react-query';
import { refreshSubjects } from '../cache';
import { api } from '../client';
import { endSession } from '../end-session';

/** Under `portfolio`, so that whatever moves money refreshes it. */
export const useClosingChecklist = () =>
  useQuery({
    queryKey: ['portfolio', 'closing-checklist'],
    queryFn: ({ signal }) => api.getClosingChecklist({ signal }),
    gcTime: 0,
  });

export async function deleteAccount(confirmation?: Confirmation): Promise<void> {
  try {
    await api.requestDeletion({ body: { confirmation } });
  } catch (error) {
    void refreshSubjects('portfolio');
    throw error;
  }
  await endSession('signed-out');
}
