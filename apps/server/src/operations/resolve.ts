import type { Cash } from '../cash';
import type { Tx } from '../database';
import type { Foundation } from '../foundation';
import { fingerprintOf } from '../keys';
import type { Orders } from '../orders';
import type { Staff } from '../staff';
import { isPosted, useReference, type Outcome, type Posting } from './references';
import { endRehearsal, isRehearsalEnd } from './rehearsal';

export interface ResolveDeps extends Foundation {
  cash: Cash;
  orders: Orders;
  staff: Staff;
}

export function createResolving({ database, cash, orders, staff }: ResolveDeps) {
  async function once(
    action: string,
    terms: { subject: string; outcome: unknown },
    { reference, reason, by, dryRun }: Posting,
    work: (record: (tx: Tx) => Promise<void>) => Promise<unknown>,
  ): Promise<Outcome> {
    const { subject, outcome } = terms;
    const fingerprint = fingerprintOf([action, subject, outcome]);
    if (await isPosted(database, reference, fingerprint)) return 'already_posted';
    try {
      await work(async (tx) => {
        await useReference(tx, reference, fingerprint);
        await staff.record(tx, { ...by, action, subject, detail: { reference, reason, outcome } });
        endRehearsal(dryRun);
      });
      return 'posted';
    } catch (error) {
      if (isRehearsalEnd(error)) return 'dry_run';
      throw error;
    }
  }

  return {
    resolveOrder: (resolution: Parameters<Orders['resolve']>[0], posting: Posting) =>
      once(
        'resolve.order',
        { subject: resolution.orderId, outcome: resolution.fills },
        posting,
        (record) => orders.resolve(resolution, record),
      ),
    resolveTransfer: (id: string, status: 'done' | 'failed', posting: Posting) =>
      once('resolve.transfer', { subject: id, outcome: status }, posting, (record) =>
        cash.resolve(id, status, record),
      ),
  };
}
