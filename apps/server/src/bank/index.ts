import { createHmac, timingSafeEqual } from 'node:crypto';
import { routes } from '@sft/contract';
import {
  bankCallbackText,
  bankMandate,
  bankQuote,
  bankRates,
  bankTransfer,
  type BankCallback,
  type BankMandate,
  type BankMandateRequest,
  type BankQuote,
  type BankQuoteRequest,
  type BankRate,
  type BankTransfer,
  type BankTransferRequest,
} from '@sft/contract/protocols';
import type { Feature, Foundation } from '../foundation';
import { ApiError } from '../http';
import { BankUnavailable, connectToBank, type BankSettings } from './connection';

export { BankUnavailable, type BankSettings } from './connection';

type Subject = BankCallback['subject'];
type Listener = (id: string) => Promise<void>;

/**
 * The bank, with no state of our own. Every call may throw `BankUnavailable`, and may be repeated
 * under the same id. Make none inside a transaction.
 */
export interface Bank extends Feature {
  configured: boolean;
  requestMandate(id: string, request: BankMandateRequest): Promise<BankMandate>;
  /** Null when the bank never received it. */
  findMandate(id: string): Promise<BankMandate | null>;
  revokeMandate(id: string): Promise<BankMandate | null>;
  requestTransfer(id: string, request: BankTransferRequest): Promise<BankTransfer>;
  /** Null when the bank never received it. */
  findTransfer(id: string): Promise<BankTransfer | null>;
  rates(): Promise<BankRate[]>;
  quote(request: BankQuoteRequest): Promise<BankQuote>;
  /** Runs on the node that a genuine callback reaches. The listener looks the outcome up. */
  onCallback(subject: Subject, listener: Listener): void;
}

function isSignedWith(secret: string, callback: BankCallback): boolean {
  const expected = createHmac('sha256', secret).update(bankCallbackText(callback)).digest();
  return timingSafeEqual(expected, Buffer.from(callback.signature, 'hex'));
}

export function createBank({ settings }: Foundation<{ bank?: BankSettings }>): Bank {
  const { ask, lookUp } = connectToBank(settings.bank);
  const listeners: Record<Subject, Listener[]> = { transfer: [], mandate: [] };

  return {
    configured: settings.bank !== undefined,
    requestMandate: (id, request) => ask('PUT', `/mandates/${id}`, bankMandate, request),
    findMandate: (id) => lookUp('GET', `/mandates/${id}`, bankMandate),
    revokeMandate: (id) => lookUp('DELETE', `/mandates/${id}`, bankMandate),
    requestTransfer: (id, request) => ask('PUT', `/transfers/${id}`, bankTransfer, request),
    findTransfer: (id) => lookUp('GET', `/transfers/${id}`, bankTransfer),
    rates: async () => (await ask('GET', '/rates', bankRates)).rates,
    quote: (request) => ask('POST', '/quotes', bankQuote, request),
    onCallback: (subject, listener) => void listeners[subject].push(listener),
    routes(api) {
      api.serve(routes.receiveBankCallback, async ({ body }) => {
        if (!settings.bank || !isSignedWith(settings.bank.callbackSecret, body)) {
          throw new ApiError(401, 'bad_signature');
        }
        try {
          for (const listener of listeners[body.subject]) await listener(body.id);
        } catch (error) {
          throw error instanceof BankUnavailable ? new ApiError(503, 'bank_unavailable') : error;
        }
        return { ok: true as const };
      });
    },
  };
}
