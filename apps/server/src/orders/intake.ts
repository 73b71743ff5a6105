import type { AssetClass } from '@sft/domain';
import type { PlaceOrderBody } from '@sft/contract';
import type { Tx } from '../database';
import { investorIn, refusalError } from '../eligibility';
import { ApiError } from '../http';
import { fingerprintOf, type KeyedRequest } from '../keys';
import { MAIN_BOOK, type Books } from '../ledger';
import { heldAccountOf } from './accounts';
import { admit, outlineOf, type Application } from './admission';
import { openChanges } from './changes';
import type { OrdersDeps } from './deps';
import { createGroupCommit } from './group-commit';
import { REASONS } from './reasons';
import { close } from './requests';
import type { OrderRow } from './schema';
import { readOrders } from './store';
import { readTicket } from './ticket';

const DEFAULT_MAX_ORDERS_IN_INTAKE = 1000;

type Submission = Application & KeyedRequest;

export type Intake = ReturnType<typeof createIntake>;

export function createIntake(deps: OrdersDeps, isUnreachable: (assetClass: AssetClass) => boolean) {
  const { auth, catalog, clock, eligibility, keys, ledger, settings } = deps;
  const { maxOrdersInIntake = DEFAULT_MAX_ORDERS_IN_INTAKE } = settings;
  let inIntake = 0;

  async function takeBatch(batch: Submission[], books: Books, tx: Tx) {
    const [verdicts, standingOf] = await Promise.all([
      keys.check(tx, batch),
      eligibility.standings(
        tx,
        batch.map(({ userId }) => userId),
      ),
      books.load(batch.map((submission) => heldAccountOf(outlineOf(submission)))),
    ]);
    const madeIds = verdicts.flatMap((verdict) =>
      verdict && 'madeId' in verdict ? verdict.madeId : [],
    );
    const earlier = madeIds.length > 0 ? await readOrders(tx, madeIds) : [];

    const changes = openChanges(deps, books, tx);
    const made = new Map<string, KeyedRequest & { madeId: string; order: OrderRow }>();

    function takeNew(submission: Submission): OrderRow | ApiError {
      const { userId, key, kind, fingerprint, instrument } = submission;
      const twin = made.get(userId + key);
      if (twin)
        return twin.fingerprint === fingerprint ? twin.order : new ApiError(409, 'key_reused');

      const investor = investorIn(standingOf(userId), instrument.assetClass);
      const step = admit(deps, books, submission, investor);
      if ('code' in step) return refusalError(step);
      const cannotLeave = step.commands.length > 0 && isUnreachable(instrument.assetClass);
      let order = changes.take(cannotLeave ? { ...step, commands: [] } : step);
      if (cannotLeave)
        order = changes.take(close(order, 'reject', REASONS.unreachable, clock.now()));
      made.set(userId + key, { userId, key, kind, fingerprint, madeId: order.id, order });
      return order;
    }

    const outcomes = batch.map((submission, index) => {
      const verdict = verdicts[index];
      if (!verdict) return takeNew(submission);
      if (verdict instanceof ApiError) return verdict;
      return earlier.find(({ id }) => id === verdict.madeId) ?? new ApiError(404, 'not_found');
    });
    keys.record(tx, [...made.values()]);
    await changes.save();
    return outcomes;
  }

  const batches = createGroupCommit((batch: Submission[]) =>
    ledger.transact(
      batch.map(({ userId }) => userId),
      (books, tx) => takeBatch(batch, books, tx),
      { readsFirst: true },
    ),
  );

  function submissionOf(userId: string, key: string, body: PlaceOrderBody): Submission {
    const instrument = catalog.require(body.instrumentId, 'instrumentId');
    const ticket = readTicket(body, instrument);
    const { side, type, quantity, amount, limitPrice, sellAll } = ticket;
    const meaning = [instrument.id, side, type, quantity, amount, limitPrice, sellAll];
    const fingerprint = fingerprintOf(meaning);
    return { userId, key, kind: 'order', fingerprint, book: MAIN_BOOK, instrument, ticket };
  }

  return {
    /** Resolves once the order, its hold and its outbox row are durable. */
    async place(userId: string, key: string, body: PlaceOrderBody): Promise<OrderRow> {
      if (inIntake >= maxOrdersInIntake) throw new ApiError(503, 'overloaded');
      const submission = submissionOf(userId, key, body);
      inIntake += 1;
      try {
        await auth.confirm(userId, body.confirmation);
        const outcome = await batches.add(submission);
        if (outcome instanceof ApiError) throw outcome;
        return outcome;
      } finally {
        inIntake -= 1;
      }
    },
    size: () => inIntake,
    idle: batches.idle,
  };
}
