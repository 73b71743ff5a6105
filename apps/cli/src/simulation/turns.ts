import type { Database } from '@sft/server';

type Tx = Parameters<Parameters<Database['transaction']>[0]>[0];

/** `down` never runs; `unanswered` commits, but its caller sees the connection break. */
export type Outcome = 'done' | 'down' | 'unanswered';
export type Query = (text: string, params?: unknown[]) => Promise<unknown[]>;

const connectionLost = () =>
  Object.assign(new Error('The database went away'), { code: 'ECONNRESET' });

/**
 * The real database, on which each statement or transaction waits until the simulation gives it a
 * turn. That makes the order of concurrent work the seed's choice, and a crash possible anywhere.
 */
export function takeTurnsOn(database: Database, tamper: (query: Query) => Query) {
  const waiting: ((outcome: Outcome) => Promise<void>)[] = [];
  let started = false;

  function inTurn<Result>(work: (outcome: Outcome) => Promise<Result>): Promise<Result> {
    if (!started) return work('done');
    return new Promise((resolve, reject) =>
      waiting.push(async (outcome) => {
        if (outcome === 'down') return reject(connectionLost());
        await work(outcome).then(
          (result) => (outcome === 'done' ? resolve(result) : reject(connectionLost())),
          reject,
        );
      }),
    );
  }

  function queryOn(session: Pick<Database, 'query'>): Database['query'] {
    const query = tamper((text, params) => session.query(text, params));
    // A planted bug keeps the shape of the rows that it changes.
    return <Row>(text: string, params?: unknown[]) => query(text, params) as Promise<Row[]>;
  }

  const seenFrom = (tx: Tx, outcome: Outcome): Tx => ({
    ...tx,
    query: queryOn(tx),
    afterCommit: outcome === 'done' ? tx.afterCommit : () => {},
    broadcast: () => {},
  });

  const gated: Database = {
    ...database,
    query: (text, params) => inTurn(() => queryOn(database)(text, params)),
    transaction: (work) =>
      inTurn((outcome) => database.transaction((tx) => work(seenFrom(tx, outcome)))),
    listen: async () => {},
  };

  return {
    database: gated,
    /** Until this is called nothing waits, so that the server can load. */
    start: () => void (started = true),
    count: () => waiting.length,
    give: async (index: number, outcome: Outcome) => waiting.splice(index, 1)[0]?.(outcome),
  };
}
