import { setTimeout as sleep } from 'node:timers/promises';
import { idSchema, routes, type Transfer } from '@sft/contract';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Session, Tx } from '../database';
import type { Feature } from '../foundation';
import { ApiError, pageFrom, readCursor } from '../http';
import { readCash } from './balances';
import type { CashDeps } from './deps';
import { countUnconfirmed, findTransfer, present, readOwnTransfer } from './records';
import { createRequests } from './requests';
import { conversionQuotes, transfers, type TransferRow } from './schema';
import { createSettling } from './settling';

export { transfers } from './schema';

/** A reply waits this long for the bank, so that a quick outcome is already in it. */
const WAIT_FOR_BANK_MS = 2_000;

export interface Cash extends Feature {
  countLive(session: Session, userId: string): Promise<number>;
  /** Ends a transfer as the operator has learnt that it ended. `record` runs in that transaction. */
  resolve(
    id: string,
    status: 'done' | 'failed',
    record: (tx: Tx) => Promise<void>,
  ): Promise<Transfer>;
}

export function createCash(deps: CashDeps): Cash {
  const { database, keys } = deps;
  const requests = createRequests(deps);
  const settling = createSettling(deps);

  const show = async (userId: string, id: string) =>
    present(await readOwnTransfer(database, userId, id));
  keys.present('transfer', show);
  keys.present('conversion', show);

  async function sendToBank({ id, userId, status }: TransferRow) {
    if (status === 'requested') {
      await Promise.race([settling.pursue(id), sleep(WAIT_FOR_BANK_MS, undefined, { ref: false })]);
    }
    return show(userId, id);
  }

  return {
    idle: settling.idle,
    stop: settling.idle,
    async runDue(now) {
      await database.orm.delete(conversionQuotes).where(lt(conversionQuotes.expiresAt, now));
      await settling.runDue(now);
    },

    countLive: countUnconfirmed,

    async resolve(id, status, record) {
      const transfer = await findTransfer(database, id);
      if (!transfer) throw new ApiError(404, 'not_found');
      const reason = status === 'failed' ? 'refused' : null;
      const ended = await settling.resolve(transfer, { status, reason }, record);
      if (!ended) throw new ApiError(409, 'transfer_finished');
      return present(ended);
    },

    routes(api) {
      api.serve(routes.getCash, ({ userId }) => readCash(deps, database, userId));
      api.serve(routes.getTransfer, ({ userId, params }) => show(userId, params.id));
      api.serve(routes.createTransfer, async ({ userId, key, language, body }) =>
        sendToBank(await requests.transfer({ userId, key, language }, body)),
      );
      api.serve(routes.quoteConversion, ({ userId, language, body }) =>
        requests.quote({ userId, language }, body.currency, body.amount),
      );
      api.serve(routes.createConversion, async ({ userId, key, language, body }) =>
        sendToBank(await requests.convert({ userId, key, language }, body)),
      );
      api.serve(routes.listTransfers, async ({ userId, query: { cursor, limit } }) => {
        const before = readCursor(cursor, idSchema);
        const found = await database.orm
          .select()
          .from(transfers)
          .where(and(eq(transfers.userId, userId), before ? lt(transfers.id, before) : undefined))
          .orderBy(desc(transfers.id))
          .limit(limit + 1);
        const { rows, nextCursor } = pageFrom(found, limit, ({ id }) => id);
        return { items: rows.map(present), nextCursor };
      });
    },
  };
}
