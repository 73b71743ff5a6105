import { randomUUID } from 'node:crypto';
import {
  PIN_TRIES,
  type AnswerScore,
  type BankLink,
  type Language,
  type User,
} from '@sft/contract';
import { scoreSuitability, type Contact } from '@sft/domain';
import { eq } from 'drizzle-orm';
import type { Session, Tx } from '../database';
import { defineTopic } from '../events';
import type { Foundation } from '../foundation';
import { ApiError } from '../http';
import { deviceKeys, users } from './schema';

/** Carries the user's id. */
export const accountChanged = defineTopic<string>('account');

export type UserRow = typeof users.$inferSelect;
export type AccountChanges = Partial<Omit<UserRow, 'id' | 'createdAt'>>;

/** One query for the whole batch. An unknown id is left out. */
export async function readLanguages(session: Session, userIds: Iterable<string>) {
  const rows = await session.query<Pick<UserRow, 'id' | 'language'>>(
    'select id, language from users where id = any($1::uuid[])',
    [[...userIds]],
  );
  return new Map(rows.map(({ id, language }) => [id, language]));
}

export const riskProfileFrom = (answers: AnswerScore[], now: Date) => ({
  riskAnswers: answers,
  riskLevel: scoreSuitability(answers)?.riskLevel,
  riskScoredAt: now,
});

/** The application is in the user's hands: not yet sent, or sent back. */
export const isApplying = ({ kycStatus }: UserRow) =>
  kycStatus === 'draft' || kycStatus === 'rejected';

function bankLinkOf({ bankCode, accountMasked, atsStatus }: UserRow): BankLink | null {
  return bankCode && accountMasked && atsStatus ? { bankCode, accountMasked, atsStatus } : null;
}

function found([row]: UserRow[]): UserRow {
  if (!row) throw new ApiError(404, 'not_found');
  return row;
}

export function createAccounts({ database, clock, events }: Foundation) {
  const select = (session: Session, userId: string) =>
    session.orm.select().from(users).where(eq(users.id, userId));

  const find = async (session: Session, userId: string) => (await select(session, userId)).at(0);
  const read = async (session: Session, userId: string) => found(await select(session, userId));

  async function findByContact({ kind, address }: Contact): Promise<UserRow | undefined> {
    const [row] = await database.orm.select().from(users).where(eq(users[kind], address));
    return row;
  }

  return {
    find,
    read,
    findByContact,
    /** Holds the row until `tx` ends. */
    lock: async (tx: Tx, userId: string) => found(await select(tx, userId).for('no key update')),

    async update(tx: Tx, userId: string, changes: AccountChanges): Promise<UserRow> {
      const rows = await tx.orm.update(users).set(changes).where(eq(users.id, userId)).returning();
      events.publish(tx, accountChanged, [userId]);
      return found(rows);
    },

    async findOrRegister(contact: Contact, language: Language): Promise<UserRow> {
      await database.orm
        .insert(users)
        .values({
          id: randomUUID(),
          [contact.kind]: contact.address,
          language,
          createdAt: clock.now(),
        })
        .onConflictDoNothing();
      return found(
        await database.orm.select().from(users).where(eq(users[contact.kind], contact.address)),
      );
    },

    async present(userId: string): Promise<User> {
      const [row, keyCount] = await Promise.all([
        read(database, userId),
        database.orm.$count(deviceKeys, eq(deviceKeys.userId, userId)),
      ]);
      return {
        id: row.id,
        phone: row.phone,
        email: row.email,
        name: row.name,
        language: row.language,
        kycStatus: row.kycStatus,
        bankLink: bankLinkOf(row),
        riskLevel: row.riskLevel,
        riskScoredAt: row.riskScoredAt?.toISOString() ?? null,
        hasPassword: row.passwordHash !== null,
        hasPin: row.pinHash !== null,
        pinLocked: row.pinMisses >= PIN_TRIES,
        biometric: keyCount > 0,
        suspended: row.suspended,
        deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
        createdAt: row.createdAt.toISOString(),
      };
    },
  };
}
