import { ApiFailure } from '@sft/client';
import type { KeyKind } from '@sft/contract';
import { create } from 'zustand';
import {
  dropRequestKey,
  keepRequestKey,
  keptRequestKeys,
  newRequestKey,
  type RequestKey,
} from '@/stores/request-keys';
import { refreshMoney } from './cache';
import { api } from './client';

export interface Made {
  id: string;
}

export type Outcome<Result> =
  | { is: 'done'; result: Result }
  /** It made nothing, and now never can. */
  | { is: 'not_made'; cause: unknown }
  /** The server cannot be asked. `leave` hands the question over to `settleLeftRequests`. */
  | { is: 'unknown'; askAgain: () => Promise<Outcome<Result>>; leave: () => void }
  /** Not sent: the user must first see what became of an earlier request. */
  | { is: 'held_back' };

interface LateOutcome extends RequestKey {
  made: Made | null;
}

/** Requests that were settled after their screen had gone, until the user has seen them. */
export const useLateOutcomes = create<{ items: LateOutcome[]; leftCount: number }>(() => ({
  items: [],
  leftCount: 0,
}));

export function tellLate(outcome: LateOutcome): void {
  dismissLateOutcome(outcome);
  useLateOutcomes.setState(({ items }) => ({ items: [...items, outcome] }));
}

export function dismissLateOutcome({ key }: LateOutcome): void {
  useLateOutcomes.setState(({ items }) => ({ items: items.filter((item) => item.key !== key) }));
}

/** Keys that a screen is still sending or asking about. Settling one in flight would void it. */
const inHand = new Set<string>();

function leave({ key }: RequestKey): void {
  inHand.delete(key);
  useLateOutcomes.setState(({ leftCount }) => ({ leftCount: leftCount + 1 }));
}

async function forget(request: RequestKey): Promise<void> {
  // A key that storage fails to drop is only settled once more, which is harmless.
  await dropRequestKey(request).catch(() => undefined);
  inHand.delete(request.key);
}

async function settle(request: RequestKey): Promise<Made | null> {
  const reply = await api.settleKey({ params: { key: request.key } });
  await forget(request);
  if (!('kind' in reply)) return null;
  void refreshMoney();
  return { id: reply.id };
}

async function askOutcome(request: RequestKey, cause: unknown): Promise<Outcome<Made>> {
  try {
    const made = await settle(request);
    return made ? { is: 'done', result: made } : { is: 'not_made', cause };
  } catch {
    return {
      is: 'unknown',
      askAgain: () => askOutcome(request, cause),
      leave: () => leave(request),
    };
  }
}

/** Settles the keys left by a restart, a forced sign-in or a screen that gave up waiting. */
export async function settleLeftRequests(userId: string): Promise<LateOutcome[]> {
  const left = (await keptRequestKeys(userId)).filter(({ key }) => !inHand.has(key));
  return Promise.all(
    left.map(async (request) => {
      const outcome = { ...request, made: await settle(request) };
      tellLate(outcome);
      return outcome;
    }),
  );
}

/** Sends a money request under a key that is on disk first, and kept until the outcome is known. */
export async function sendOnce(
  userId: string,
  kind: KeyKind,
  send: (key: string) => Promise<Made>,
): Promise<Outcome<Made>> {
  if ((await settleLeftRequests(userId)).length > 0) return { is: 'held_back' };

  const request = newRequestKey(userId, kind);
  inHand.add(request.key);
  await keepRequestKey(request);
  try {
    const result = await send(request.key);
    await forget(request);
    void refreshMoney();
    return { is: 'done', result };
  } catch (failure) {
    if (!(failure instanceof ApiFailure) || failure.outcomeUnknown) {
      return askOutcome(request, failure);
    }
    // After the forced sign-in, the user is told that this request was not made.
    if (failure.status === 401) leave(request);
    else await forget(request);
    throw failure;
  }
}
