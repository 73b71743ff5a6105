import { type BankCallback, bankCallbackText } from '@sft/contract/protocols';
import { createHmac } from 'node:crypto';

/** `late` keeps callbacks until the mode changes. `forged` signs them with the wrong secret. */
export type CallbackMode = 'normal' | 'repeated' | 'late' | 'forged' | 'missing';

const CALLBACK_TIMEOUT_MS = 10_000;

interface CallbackOptions {
  now: () => Date;
  callbackSecret: string;
  callbackUrl?: string;
}

export function createCallbacks({ now, callbackSecret, callbackUrl }: CallbackOptions) {
  let url = callbackUrl;
  let mode: CallbackMode = 'normal';
  const kept: BankCallback[] = [];
  const inFlight = new Set<Promise<void>>();
  const replies: number[] = [];

  function deliver(callback: BankCallback): void {
    if (!url) return;
    const delivery = fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(callback),
      signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS),
    })
      .then(async (reply) => {
        await reply.arrayBuffer();
        return reply.status;
      })
      // Nobody listening is a missing callback, which the protocol allows.
      .catch(() => 0)
      .then((status) => {
        if (replies.push(status) > 100) replies.shift();
        inFlight.delete(delivery);
      });
    inFlight.add(delivery);
  }

  function send(subject: BankCallback['subject'], id: string): void {
    if (mode === 'missing') return;
    const notice = { subject, id, sentAt: now().toISOString() };
    const signature = createHmac('sha256', mode === 'forged' ? 'not-the-secret' : callbackSecret)
      .update(bankCallbackText(notice))
      .digest('hex');
    const callback = { ...notice, signature };
    if (mode === 'late') kept.push(callback);
    else for (let copies = mode === 'repeated' ? 3 : 1; copies > 0; copies--) deliver(callback);
  }

  return {
    send,
    setUrl(next: string): void {
      url = next;
    },
    setMode(next: CallbackMode): void {
      mode = next;
      if (mode !== 'late') kept.splice(0).forEach(deliver);
    },
    /** Waits for callbacks on their way, and gives the HTTP statuses seen since the last call. */
    async delivered(): Promise<number[]> {
      await Promise.all(inFlight);
      return replies.splice(0);
    },
  };
}
