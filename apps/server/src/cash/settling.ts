import { idSchema, type Transfer } from '@sft/contract';
import type { BankTransferRequest } from '@sft/contract/protocols';
import { dec, ZERO } from '@sft/domain';
import { eq } from 'drizzle-orm';
import { accountChanged } from '../auth';
import { BankUnavailable } from '../bank';
import type { Tx } from '../database';
import { mainAccount, type Books, type Cause } from '../ledger';
import type { CashDeps } from './deps';
import { findTransfer, otherCurrency } from './records';
import { transfers, type TransferRow } from './schema';

export const ASK_AGAIN_MS = 30_000;

export interface Outcome {
  status: Exclude<Transfer['status'], 'requested'>;
  reason?: Transfer['failureReason'];
}

const CLAIM_DUE = `
  update transfers set due_at = $2
  where id = any(array(select id from transfers where due_at <= $1 order by due_at limit 50 for update skip locked))
    and due_at is not null
  returning id`;

const CAUSE_KINDS = { deposit: 'deposit', withdraw: 'withdrawal', convert: 'conversion' } as const;

export const causeOf = ({ id, direction }: TransferRow): Cause => ({
  kind: CAUSE_KINDS[direction],
  id,
});

function requestOf({ direction, amount, currency, bankRef }: TransferRow): BankTransferRequest {
  return direction === 'convert'
    ? { direction, amount, currency, quoteId: bankRef }
    : { direction, amount, currency, mandateRef: bankRef };
}

async function moveMoney(books: Books, transfer: TransferRow, status: 'done' | 'failed') {
  const { userId, direction, currency, proceeds } = transfer;
  const [account, bought] = [
    mainAccount(userId, currency),
    mainAccount(userId, otherCurrency(currency)),
  ];
  const [amount, cause] = [dec(transfer.amount), causeOf(transfer)];
  const held = direction === 'deposit' || transfer.status === 'failed' ? ZERO : amount;
  await books.load([account, bought]);

  if (status === 'failed') return books.release(account, held, cause);
  if (direction === 'deposit') return books.receive(account, amount, 'bank', cause);
  books.pay(account, amount, proceeds ? 'fx' : 'bank', cause, held);
  if (proceeds) books.receive(bought, dec(proceeds), 'fx', cause);
}

/** Learns from the bank what became of each transfer, and books it once. */
export function createSettling({ database, clock, events, log, bank, ledger }: CashDeps) {
  const underWay = new Set<Promise<unknown>>();

  /** Gives the transfer if the outcome changed it. `also` then runs in the same transaction. */
  const book = (
    { id, userId }: TransferRow,
    { status, reason }: Outcome,
    also?: (tx: Tx) => Promise<void>,
  ) =>
    ledger.transact([userId], async (books, tx) => {
      const transfer = (await findTransfer(tx, id))!;
      // Money that the bank moved is booked even if the operator had given the transfer up.
      const isNews = transfer.dueAt
        ? transfer.status !== status
        : transfer.status === 'failed' && status === 'done';
      if (!isNews) return undefined;
      if (status !== 'processing') await moveMoney(books, transfer, status);
      const ending = status !== 'processing' && {
        dueAt: null,
        finishedAt: clock.now(),
        failureReason: reason ?? null,
      };
      const [changed] = await tx.orm
        .update(transfers)
        .set({ status, ...ending })
        .where(eq(transfers.id, id))
        .returning();
      events.publish(tx, accountChanged, [userId]);
      await also?.(tx);
      return changed;
    });

  async function ask(id: string) {
    const transfer = idSchema.safeParse(id).success ? await findTransfer(database, id) : undefined;
    if (!transfer || transfer.status === 'done') return;
    // The bank takes each id once, so sending a request again is safe.
    const answer = await (transfer.status === 'requested'
      ? bank.requestTransfer(id, requestOf(transfer))
      : bank.findTransfer(id));
    if (!answer) return;
    if (answer.currency !== transfer.currency || !dec(answer.amount).eq(transfer.amount)) {
      return log.error({ transferId: id }, "the bank's record of a transfer differs from ours");
    }
    await book(transfer, answer);
  }

  /** Never fails: what is left unanswered stays due. */
  function pursue(id: string) {
    const asking: Promise<unknown> = ask(id)
      .catch((err: unknown) =>
        log[err instanceof BankUnavailable ? 'warn' : 'error']({ err, transferId: id }),
      )
      .finally(() => underWay.delete(asking));
    underWay.add(asking);
    return asking;
  }

  bank.onCallback('transfer', ask);

  return {
    book,
    pursue,
    async runDue(now: Date) {
      const due = await database.query<{ id: string }>(CLAIM_DUE, [
        now,
        new Date(now.getTime() + ASK_AGAIN_MS),
      ]);
      await Promise.all(due.map(({ id }) => pursue(id)));
    },
    idle: async () => void (await Promise.all(underWay)),
  };
}
