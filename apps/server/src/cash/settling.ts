import { idSchema, type Transfer } from '@sft/contract';
import type { BankTransferRequest } from '@sft/contract/protocols';
import { dec } from '@sft/domain';
import { eq } from 'drizzle-orm';
import { accountChanged } from '../auth';
import { BankUnavailable } from '../bank';
import type { Session, Tx } from '../database';
import type { Books } from '../ledger';
import type { CashDeps } from './deps';
import { postEnding } from './posting';
import { findTransfer } from './records';
import { transfers, type TransferRow } from './schema';

export const ASK_AGAIN_MS = 30_000;
const RECHECK_RESOLVED_MS = 3_600_000;

interface Outcome {
  status: Exclude<Transfer['status'], 'requested'>;
  reason?: Transfer['failureReason'];
}

type Ending = Outcome & { status: 'done' | 'failed' };

const CLAIM_DUE = `
  update transfers set due_at = case when finished_at is null then $2::timestamptz else $3 end
  where id = any(array(select id from transfers where due_at <= $1 order by due_at limit 50 for update skip locked))
    and due_at is not null
  returning id`;

function requestOf({ direction, amount, currency, bankRef }: TransferRow): BankTransferRequest {
  return direction === 'convert'
    ? { direction, amount, currency, quoteId: bankRef }
    : { direction, amount, currency, mandateRef: bankRef };
}

/** Learns from the bank what became of each transfer, and books it once. */
export function createSettling({ database, clock, events, log, bank, ledger }: CashDeps) {
  const underWay = new Set<Promise<unknown>>();

  /** Runs `work` on the transfer as it stands under its customer's lock. */
  const withTransfer = <Result>(
    { id, userId }: TransferRow,
    work: (transfer: TransferRow, books: Books, tx: Tx) => Promise<Result>,
  ) =>
    ledger.transact([userId], async (books, tx) => work((await findTransfer(tx, id))!, books, tx));

  async function change(tx: Tx, { id, userId }: TransferRow, changes: Partial<TransferRow>) {
    events.publish(tx, accountChanged, [userId]);
    const [changed] = await tx.orm
      .update(transfers)
      .set(changes)
      .where(eq(transfers.id, id))
      .returning();
    return changed!;
  }

  async function end(tx: Tx, books: Books, transfer: TransferRow, { status, reason }: Ending) {
    await postEnding(books, transfer, status);
    return change(tx, transfer, { status, failureReason: reason ?? null, finishedAt: clock.now() });
  }

  const stopAsking = (session: Session, id: string) =>
    session.orm.update(transfers).set({ dueAt: null }).where(eq(transfers.id, id));

  /** The bank moved the money or did not, so its word stands over the operator's. */
  const followBank = (asked: TransferRow, { status, reason }: Outcome) =>
    withTransfer(asked, async (transfer, books, tx) => {
      if (status === 'processing') {
        if (transfer.status === 'requested') await change(tx, transfer, { status });
        return;
      }
      await stopAsking(tx, transfer.id);
      if (transfer.status === status) return;
      await end(tx, books, transfer, { status, reason });
      if (transfer.finishedAt) {
        const details = { transferId: transfer.id, was: transfer.status, status };
        log.error(details, 'the bank overruled the outcome of a transfer');
      }
    });

  async function ask(id: string) {
    const transfer = idSchema.safeParse(id).success ? await findTransfer(database, id) : undefined;
    if (!transfer) return;
    // The bank takes each id once, so sending a request again is safe.
    const answer = await (transfer.status === 'requested'
      ? bank.requestTransfer(id, requestOf(transfer))
      : bank.findTransfer(id));
    if (!answer) {
      // It never arrived and is not sent again. Money that we booked for it needs a person's look.
      if (transfer.status === 'failed') await stopAsking(database, id);
      if (transfer.status === 'done') {
        log.error({ transferId: id }, 'the bank has no record of a transfer resolved as done');
      }
      return;
    }
    if (answer.currency !== transfer.currency || !dec(answer.amount).eq(transfer.amount)) {
      return log.error({ transferId: id }, "the bank's record of a transfer differs from ours");
    }
    await followBank(transfer, answer);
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
    /** Gives the transfer if it changed. It stays due, so that the bank can still say otherwise. */
    resolve: (asked: TransferRow, ending: Ending, record: (tx: Tx) => Promise<void>) =>
      withTransfer(asked, async (transfer, books, tx) => {
        if (!transfer.dueAt || transfer.status === ending.status) return undefined;
        const ended = await end(tx, books, transfer, ending);
        await record(tx);
        return ended;
      }),
    pursue,
    async runDue(now: Date) {
      const due = await database.query<{ id: string }>(CLAIM_DUE, [
        now,
        new Date(now.getTime() + ASK_AGAIN_MS),
        new Date(now.getTime() + RECHECK_RESOLVED_MS),
      ]);
      await Promise.all(due.map(({ id }) => pursue(id)));
    },
    idle: async () => void (await Promise.all(underWay)),
  };
}
