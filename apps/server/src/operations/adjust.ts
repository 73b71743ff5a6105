import { randomUUID } from 'node:crypto';
import { dec, LIVE_STATUSES, thbRateOf, ZERO, type Decimal } from '@sft/domain';
import type { Session, Tx } from '../database';
import type { Foundation } from '../foundation';
import { fingerprintOf } from '../keys';
import { adjustments, MAIN_BOOK, type Account, type Books, type Ledger } from '../ledger';
import type { Quotes } from '../quotes';
import type { Rates } from '../rates';
import type { Staff } from '../staff';
import {
  currencyOf,
  effectOn,
  isIncome,
  OperationRefused,
  type Correction,
  type Effect,
} from './correction';
import { holdersOf, type Holder } from './holders';
import { isPosted, useReference, type Outcome, type Posting } from './references';
import { endRehearsal, isRehearsalEnd } from './rehearsal';

const HOLDERS_PER_STATEMENT = 2_000;

export interface AdjustDeps extends Foundation {
  ledger: Ledger;
  quotes: Quotes;
  rates: Rates;
  staff: Staff;
}

export type AdjustedBook = Pick<Holder, 'userId' | 'book'> & Effect;

export interface AdjustResult {
  outcome: Outcome;
  books: AdjustedBook[];
}

function fingerprintOfCorrection(correction: Correction) {
  const terms = {
    ...correction,
    instrument: 'instrument' in correction && correction.instrument.id,
  };
  return fingerprintOf(
    Object.entries(terms)
      .filter(([, value]) => value !== undefined)
      .sort(),
  );
}

function change(books: Books, account: Account, amount: Decimal, id: string) {
  const cause = { kind: 'adjustment', id } as const;
  if (amount.gte(ZERO)) return books.receive(account, amount, 'adjustments', cause);
  const { available } = books.balance(account);
  if (available.lt(amount.neg())) {
    throw new OperationRefused(
      `That would make a balance negative: user ${account.userId} has ${available.toFixed()} available, and it takes ${amount.neg().toFixed()}.`,
    );
  }
  books.pay(account, amount.neg(), 'adjustments', cause);
}

export function createAdjust({ database, clock, ledger, quotes, rates, staff }: AdjustDeps) {
  /** An order that is live across a split or a redemption would fill on terms that are gone. */
  async function refuseLiveOrders(session: Session, correction: Correction) {
    if (correction.kind === 'cash' || correction.kind === 'units' || isIncome(correction)) return;
    const [live] = await session.query<{ count: number }>(
      `select count(*) from orders
       where instrument_id = $1 and status = any($2::text[]) and ($3::uuid is null or user_id = $3)`,
      [correction.instrument.id, LIVE_STATUSES, correction.userId ?? null],
    );
    if (live?.count) {
      throw new OperationRefused(
        `${correction.instrument.symbol} has ${live.count} live orders. Post this once they have ended.`,
      );
    }
  }

  /** New units at the old price would be a false gain, and could be sold at that price. */
  function refuseSplitBeforeItsPrice(correction: Correction) {
    if (correction.kind !== 'split') return;
    const { instrument, closeBefore, newUnits, oldUnits } = correction;
    const price = quotes.get(instrument.id)?.price;
    const closeAfter = closeBefore.times(oldUnits).div(newUnits);
    if (price && dec(price).minus(closeBefore).abs().lt(dec(price).minus(closeAfter).abs())) {
      throw new OperationRefused(
        `${instrument.symbol} is still quoted at ${price}. Post the split once the venue quotes it near ${closeAfter.round(2).toFixed()}.`,
      );
    }
  }

  function rateFor(correction: Correction): Decimal {
    const currency =
      correction.kind === 'cash' ? correction.currency : correction.instrument.currency;
    const rate = thbRateOf(currency, { USD: rates.latest('USD'), HKD: rates.latest('HKD') });
    if (!rate) throw new OperationRefused(`There is no ${currency} rate yet.`);
    return rate;
  }

  async function post(
    books: Books,
    tx: Tx,
    correction: Correction,
    holders: Holder[],
    posting: Posting,
  ) {
    const { kind } = correction;
    const currency = currencyOf(correction);
    const instrumentId = kind === 'cash' ? null : correction.instrument.id;
    const lines = holders
      .map((holder) => ({
        id: randomUUID(),
        userId: holder.userId,
        // Income goes where the investor can use it, even if its plan has closed since.
        book: isIncome(correction) ? MAIN_BOOK : holder.book,
        ...effectOn(correction, holder, () => rateFor(correction)),
      }))
      .filter(({ units, cash }) => !units.eq(ZERO) || !cash.eq(ZERO));

    const assets = instrumentId ? [currency, instrumentId] : [currency];
    await books.load(
      lines.flatMap(({ userId, book }) => assets.map((asset) => ({ userId, book, asset }))),
    );
    for (const { id, userId, book, units, cost, costThb, cash } of lines) {
      change(books, { userId, book, asset: currency }, cash, id);
      if (!instrumentId || units.eq(ZERO)) continue;
      change(books, { userId, book, asset: instrumentId }, units, id);
      books.addCost({ userId, book, asset: instrumentId }, cost, costThb);
    }
    books.save();

    const { reference, reason } = posting;
    const ratio = kind === 'split' ? correction.newUnits.div(correction.oldUnits).toFixed() : null;
    const shared = { at: clock.now(), reference, reason, kind, instrumentId, currency, ratio };
    const rows = lines.map(({ id, userId, book, units, cost, cash }) => ({
      ...{ ...shared, id, userId, book },
      ...{ units: units.toFixed(), cost: cost.toFixed(), cash: cash.toFixed() },
    }));
    if (rows.length > 0) await tx.orm.insert(adjustments).values(rows);
    return lines;
  }

  /** Posts to every book that the correction reaches, or to none. */
  return async function adjust(
    correction: Correction,
    posting: Posting,
    onProgress?: (done: number, total: number) => void,
  ): Promise<AdjustResult> {
    const { reference, reason, by, dryRun } = posting;
    const fingerprint = fingerprintOfCorrection(correction);
    const locked = new Set((await holdersOf(database, correction)).map(({ userId }) => userId));
    const adjusted: AdjustedBook[] = [];

    const work = async (books: Books, tx: Tx): Promise<AdjustResult> => {
      if (await isPosted(tx, reference, fingerprint))
        return { outcome: 'already_posted', books: [] };
      await useReference(tx, reference, fingerprint);
      await refuseLiveOrders(tx, correction);
      refuseSplitBeforeItsPrice(correction);
      const holders = await holdersOf(tx, correction);
      if (holders.some(({ userId }) => !locked.has(userId))) {
        throw new OperationRefused('The holders changed just now. Run the command again.');
      }

      for (let done = 0; done < holders.length; done += HOLDERS_PER_STATEMENT) {
        const some = holders.slice(done, done + HOLDERS_PER_STATEMENT);
        adjusted.push(...(await post(books, tx, correction, some, posting)));
        onProgress?.(done + some.length, holders.length);
      }
      if (adjusted.length === 0)
        throw new OperationRefused('That changes no balance: it reaches no holding.');
      const detail = { kind: correction.kind, reason, books: adjusted.length };
      await staff.record(tx, { ...by, action: 'adjust', subject: reference, detail });
      endRehearsal(dryRun);
      return { outcome: 'posted', books: adjusted };
    };

    return ledger.transact(locked, work).catch((error: unknown) => {
      if (!isRehearsalEnd(error)) throw error;
      return { outcome: 'dry_run', books: adjusted };
    });
  };
}
