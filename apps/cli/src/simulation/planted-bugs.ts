// Faults that a programmer might write, put in from outside the server, to show the checker failing.
import { dec } from '@sft/domain';
import type { Backend } from '@sft/server';
import type { Query } from './turns';

export interface PlantedBug {
  inServer?(backend: Backend): void;
  inQueries?(query: Query): Query;
  inFrames?(frame: string): string;
}

type Books = Parameters<Parameters<Backend['ledger']['transact']>[1]>[0];

const inLedger = (change: (books: Books) => Partial<Books>): PlantedBug => ({
  inServer({ ledger }) {
    const { transact } = ledger;
    ledger.transact = (userIds, work) =>
      transact(userIds, (books, tx) => work({ ...books, ...change(books) }, tx));
  },
});

export const PLANTED_BUGS = {
  'forgets-keys': {
    inServer({ keys }) {
      keys.record = () => {};
    },
  },
  'books-repeated-fills': {
    // A fill that comes in an answer passes for another than the same fill in an event.
    inFrames: (frame) =>
      frame.includes('"replyTo"') ? frame.replaceAll('"fillId":"', '"fillId":"again-') : frame,
  },
  'heeds-status-before-fills': {
    inFrames: (frame) => frame.replaceAll(/"filledQuantity":"\d+"/g, '"filledQuantity":"0"'),
  },
  'cancels-sent-orders-locally': {
    inQueries: (query) => async (text, params) => {
      const rows = await query(text, params);
      const ids = params?.[1];
      return text.includes(`kind = 'place'`) && Array.isArray(ids)
        ? ids.map((id) => ({ id }))
        : rows;
    },
  },
  'never-asks-for-late-fills': {
    inQueries: (query) => async (text, params) =>
      text.includes('select fills_booked_until')
        ? [{ until: new Date('2030-01-01') }]
        : query(text, params),
  },
  'keeps-released-holds': inLedger(() => ({ release() {} })),
  'short-changes-sellers': inLedger((books) => ({
    receive: (account, amount, from, cause) =>
      books.receive(
        account,
        cause.kind === 'sale' ? amount.minus(dec('0.01')) : amount,
        from,
        cause,
      ),
  })),
} satisfies Record<string, PlantedBug>;
