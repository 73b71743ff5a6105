import { hash } from 'node:crypto';
import { routes, type KeyKind, type Language } from '@sft/contract';
import { columnsOf, type Session, type Tx } from '../database';
import type { Feature } from '../foundation';
import { ApiError } from '../http';
import type { Ledger } from '../ledger';

export { requestKeys } from './schema';

export interface KeyedRequest {
  userId: string;
  key: string;
  kind: KeyKind;
  /** From `fingerprintOf`. */
  fingerprint: string;
}

/** Nothing for a new key; what it made for a repeat; a 409 for another body or a voided key. */
export type KeyVerdict = undefined | { madeId: string } | ApiError;

/** Name a request by its meaningful values, in a fixed order, without the confirmation. */
export const fingerprintOf = (values: unknown[]) =>
  hash('sha256', JSON.stringify(values), 'base64url').slice(0, 22);

type Presenter = (userId: string, id: string, language: Language) => Promise<{ id: string }>;

export interface Keys extends Feature {
  /** A verdict for each request. It holds only inside `ledger.transact` for those users. */
  check(session: Session, requests: KeyedRequest[]): Promise<KeyVerdict[]>;
  /** Uses the keys up, in the transaction that makes the things. A refusal records nothing. */
  record(tx: Tx, made: (KeyedRequest & { madeId: string })[]): void;
  /** Says how settling a key of this kind reads what it made. */
  present(kind: KeyKind, presenter: Presenter): void;
}

type KeyRow = { position: number } & (
  { kind: KeyKind; madeId: string; fingerprint: string } | { kind: null }
);

// `limit 1` keeps this an index look-up per key, whatever the planner believes of the table.
const FIND = `
  select position, kind, made_id as "madeId", fingerprint
  from unnest($1::uuid[], $2::text[]) with ordinality as wanted (user_id, key, position),
  lateral (
    select * from request_keys where (user_id, key) = (wanted.user_id, wanted.key) limit 1
  ) as found`;

function verdictOn(request: KeyedRequest, row: KeyRow): KeyVerdict {
  if (row.kind === null) return new ApiError(409, 'key_voided');
  const same = row.kind === request.kind && row.fingerprint === request.fingerprint;
  return same ? { madeId: row.madeId } : new ApiError(409, 'key_reused');
}

export function createKeys({ ledger }: { ledger: Ledger }): Keys {
  const presenters = new Map<KeyKind, Presenter>();

  // Under the user's lock, so a request still on its way either got in first or finds the void.
  const findOrVoid = (userId: string, key: string) =>
    ledger.transact([userId], async (_books, tx) => {
      const [row] = await tx.query<KeyRow>(FIND, [[userId], [key]]);
      if (!row)
        await tx.query('insert into request_keys (user_id, key) values ($1, $2)', [userId, key]);
      return row;
    });

  return {
    async check(session, requests) {
      const verdicts: KeyVerdict[] = requests.map(() => undefined);
      for (const row of await session.query<KeyRow>(FIND, columnsOf(requests, ['userId', 'key']))) {
        verdicts[row.position - 1] = verdictOn(requests[row.position - 1]!, row);
      }
      return verdicts;
    },
    record(tx, made) {
      if (made.length === 0) return;
      tx.send(
        `insert into request_keys (user_id, key, kind, made_id, fingerprint)
         select * from unnest($1::uuid[], $2::text[], $3::text[], $4::uuid[], $5::text[])`,
        columnsOf(made, ['userId', 'key', 'kind', 'madeId', 'fingerprint']),
      );
    },
    present: (kind, presenter) => void presenters.set(kind, presenter),
    routes(api) {
      api.serve(routes.settleKey, async ({ userId, params, language }) => {
        const row = await findOrVoid(userId, params.key);
        if (!row?.kind) return { voided: true as const };
        return {
          ...(await presenters.get(row.kind)!(userId, row.madeId, language)),
          kind: row.kind,
        };
      });
    },
  };
}
