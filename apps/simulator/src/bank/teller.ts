import type {
  BankCallback,
  BankFailureReason,
  BankMandate,
  BankMandateRequest,
  BankTransfer,
  BankTransferRequest,
} from '@sft/contract/protocols';
import { createHash } from 'node:crypto';
import type { createExchange } from './exchange';
import type { Records } from './records';

type Subject = BankCallback['subject'];

/** An account number made only of nines does not exist, so its mandate fails. */
const UNKNOWN_ACCOUNT = /^9+$/;

interface TellerOptions {
  records: Records;
  exchange: ReturnType<typeof createExchange>;
  refusing: () => boolean;
  onOpened: (subject: Subject, id: string) => void;
  onSettled: (subject: Subject, id: string) => void;
}

const digestOf = (request: object) =>
  createHash('sha256').update(JSON.stringify(request)).digest('hex');

/** Decides transfers and mandates, each once per id. */
export function createTeller({ records, exchange, refusing, onOpened, onSettled }: TellerOptions) {
  const tables = { transfer: records.transfers, mandate: records.mandates };

  function findTransfer(id: string): BankTransfer | undefined {
    const entry = records.transfers[id];
    if (!entry || entry.settled) return entry?.outcome;
    const { amount, currency } = entry.outcome;
    return { id, amount, currency, status: 'processing' };
  }

  function findMandate(id: string): BankMandate | undefined {
    const entry = records.mandates[id];
    return !entry || entry.settled ? entry?.outcome : { id, status: 'requested' };
  }

  function objectionTo(request: BankTransferRequest): BankFailureReason | undefined {
    if (refusing()) return request.direction === 'deposit' ? 'insufficient_funds' : 'refused';
    if (request.direction === 'convert') {
      return exchange.take(request.quoteId, request) ? undefined : 'quote_expired';
    }
    return records.revokedRefs.includes(request.mandateRef) ? 'mandate_inactive' : undefined;
  }

  function decideTransfer(id: string, request: BankTransferRequest): BankTransfer {
    const facts = { id, amount: request.amount, currency: request.currency };
    const reason = objectionTo(request);
    return reason ? { ...facts, status: 'failed', reason } : { ...facts, status: 'done' };
  }

  function decideMandate(id: string, { accountNumber }: BankMandateRequest): BankMandate {
    if (refusing()) return { id, status: 'failed', reason: 'refused' };
    if (UNKNOWN_ACCOUNT.test(accountNumber)) {
      return { id, status: 'failed', reason: 'account_not_found' };
    }
    return {
      id,
      status: 'active',
      mandateRef: `ATS-${digestOf({ id }).slice(0, 12).toUpperCase()}`,
    };
  }

  /** False when the id already stands for a different request. */
  function openTransfer(id: string, request: BankTransferRequest): boolean {
    const known = records.transfers[id];
    if (known) return known.request === digestOf(request);
    const outcome = decideTransfer(id, request);
    records.transfers[id] = { request: digestOf(request), outcome, settled: false };
    onOpened('transfer', id);
    return true;
  }

  function openMandate(id: string, request: BankMandateRequest): boolean {
    const known = records.mandates[id];
    if (known) return known.request === digestOf(request);
    const outcome = decideMandate(id, request);
    records.mandates[id] = { request: digestOf(request), outcome, settled: false };
    onOpened('mandate', id);
    return true;
  }

  function revokeMandate(id: string): void {
    const entry = records.mandates[id];
    if (!entry) return;
    if (entry.outcome.status === 'active') records.revokedRefs.push(entry.outcome.mandateRef);
    entry.outcome = { id, status: 'failed', reason: 'revoked' };
    entry.settled = true;
  }

  function settle(subject: Subject, id: string): void {
    const entry = tables[subject][id];
    if (!entry || entry.settled) return;
    entry.settled = true;
    onSettled(subject, id);
  }

  function settleAll(): void {
    for (const id of Object.keys(records.transfers)) settle('transfer', id);
    for (const id of Object.keys(records.mandates)) settle('mandate', id);
  }

  return { findTransfer, findMandate, openTransfer, openMandate, revokeMandate, settle, settleAll };
}
