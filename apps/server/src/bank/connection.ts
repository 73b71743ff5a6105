import type { z } from 'zod';

export interface BankSettings {
  url: string;
  apiKey: string;
  /** Signs the bank's callbacks. */
  callbackSecret: string;
}

/** Well inside the app's own 15 s, so that an investor always gets an answer. */
const TIMEOUT_MS = 5000;

/** No usable answer came. The bank may still have acted on the request. */
export class BankUnavailable extends Error {
  override name = 'BankUnavailable';
}

export function connectToBank(settings: BankSettings | undefined) {
  /** Null when the bank answers that it does not know the id. */
  async function lookUp<Reply>(
    method: string,
    path: string,
    schema: z.ZodType<Reply>,
    body?: object,
  ): Promise<Reply | null> {
    if (!settings) throw new BankUnavailable('No bank is configured');
    const fail = (why: string) => new BankUnavailable(`${method} ${path}: ${why}`);
    const reply = await fetch(settings.url.replace(/\/$/, '') + path, {
      method,
      headers: {
        authorization: `Bearer ${settings.apiKey}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch((error: unknown) => {
      throw fail(String(error));
    });
    const content: unknown = await reply.json().catch(() => undefined);
    if (reply.status === 404) return null;
    if (!reply.ok) throw fail(`HTTP ${reply.status}`);
    const parsed = schema.safeParse(content);
    if (!parsed.success) throw fail('the answer does not follow the protocol');
    return parsed.data;
  }

  async function ask<Reply>(method: string, path: string, schema: z.ZodType<Reply>, body?: object) {
    const reply = await lookUp(method, path, schema, body);
    if (reply === null) throw new BankUnavailable(`${method} ${path}: HTTP 404`);
    return reply;
  }

  return { ask, lookUp };
}
