import type { CashCurrency, Transfer } from '@sft/contract';
import { dec } from '@sft/domain';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Session } from '../database';
import { ApiError } from '../http';
import { transfers, type TransferRow } from './schema';

export const otherCurrency = (currency: CashCurrency): CashCurrency =>
  currency === 'THB' ? 'USD' : 'THB';

export async function findTransfer(session: Session, id: string): Promise<TransferRow | undefined> {
  return (await session.orm.select().from(transfers).where(eq(transfers.id, id)))[0];
}

export async function readOwnTransfer(session: Session, userId: string, id: string) {
  const transfer = await findTransfer(session, id);
  if (transfer?.userId !== userId) throw new ApiError(404, 'not_found');
  return transfer;
}

/** Those that the bank has not had its last word on, even if an operator has resolved them. */
export const countUnconfirmed = (session: Session, userId: string) =>
  session.orm.$count(transfers, and(eq(transfers.userId, userId), isNotNull(transfers.dueAt)));

export const readLiveTransfers = (session: Session, userId: string) =>
  session.orm
    .select()
    .from(transfers)
    .where(
      and(eq(transfers.userId, userId), isNotNull(transfers.dueAt), isNull(transfers.finishedAt)),
    );

export function present(row: TransferRow): Transfer {
  const { id, userId, direction, currency, status, failureReason, proceeds, rateThb } = row;
  return {
    ...{ id, userId, direction, currency, status, failureReason },
    amount: dec(row.amount).toFixed(2),
    conversion:
      proceeds && rateThb
        ? { proceeds: dec(proceeds).toFixed(2), currency: otherCurrency(currency), rateThb }
        : null,
    createdAt: row.createdAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
  };
}
