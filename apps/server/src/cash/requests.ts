import type { CashCurrency, Confirmation, ConversionQuote, Language } from '@sft/contract';
import { dec, ZERO } from '@sft/domain';
import { and, eq } from 'drizzle-orm';
import { v7 as timeOrderedId } from 'uuid';
import { accountChanged } from '../auth';
import { BankUnavailable } from '../bank';
import type { Session, Tx } from '../database';
import { ApiError } from '../http';
import { fingerprintOf, type KeyedRequest } from '../keys';
import { mainAccount } from '../ledger';
import { readCash, requireWithdrawable } from './balances';
import type { CashDeps } from './deps';
import { causeOf } from './posting';
import { otherCurrency, readOwnTransfer } from './records';
import { conversionQuotes, transfers, type TransferRow } from './schema';
import { ASK_AGAIN_MS } from './settling';

interface Caller {
  userId: string;
  key: string;
  language: Language;
}

type Terms = Pick<TransferRow, 'direction' | 'amount' | 'currency' | 'bankRef'> &
  Partial<Pick<TransferRow, 'proceeds' | 'rateThb'>>;

const bankUnavailable = () => new ApiError(503, 'bank_unavailable');

/** Checks and records what an investor asks of the bank. Nothing here waits for the bank's outcome. */
export function createRequests(deps: CashDeps) {
  const { database, clock, events, auth, bank, eligibility, keys, ledger, rates } = deps;

  async function open(
    caller: Caller & Pick<KeyedRequest, 'kind' | 'fingerprint'>,
    confirmation: Confirmation,
    termsOf: (tx: Tx) => Promise<Terms>,
  ): Promise<TransferRow> {
    const { userId, language } = caller;
    await auth.confirm(userId, confirmation);
    return ledger.transact([userId], async (books, tx) => {
      const [verdict] = await keys.check(tx, [caller]);
      if (verdict instanceof ApiError) throw verdict;
      if (verdict) return readOwnTransfer(tx, userId, verdict.madeId);

      const standing = await eligibility.requireGate(tx, userId);
      if (!bank.configured) throw new ApiError(422, 'product_unavailable');
      const terms = await termsOf(tx);
      const now = clock.now();
      const fresh = {
        id: timeOrderedId(),
        userId,
        createdAt: now,
        dueAt: new Date(now.getTime() + ASK_AGAIN_MS),
      };
      const [transfer] = await tx.orm
        .insert(transfers)
        .values({ ...terms, ...fresh, status: 'requested' })
        .returning();

      if (terms.direction !== 'deposit') {
        if (standing.owes) throw new ApiError(422, 'balance_owed');
        const account = mainAccount(userId, terms.currency);
        requireWithdrawable(
          (await readCash(deps, tx, userId))[terms.currency],
          dec(terms.amount),
          language,
        );
        await books.load([account]);
        books.hold(account, dec(terms.amount), causeOf(transfer!));
      }
      keys.record(tx, [{ ...caller, madeId: fresh.id }]);
      events.publish(tx, accountChanged, [userId]);
      return transfer!;
    });
  }

  async function amountToSell(
    session: Session,
    caller: Omit<Caller, 'key'>,
    currency: CashCurrency,
    typed: string,
  ) {
    const balance = (await readCash(deps, session, caller.userId))[currency];
    // With nothing settled, asking for what is there makes the refusal name the settlement date.
    const all = [balance.withdrawable, balance.available].find((figure) => dec(figure).gt(ZERO));
    const amount = typed === 'all' ? dec(all ?? ZERO) : dec(typed);
    if (amount.eq(ZERO)) throw new ApiError(422, 'nothing_to_convert', { field: 'amount' });
    requireWithdrawable(balance, amount, caller.language);
    return amount.toFixed(2);
  }

  return {
    transfer(
      caller: Caller,
      body: Pick<Terms, 'direction' | 'amount' | 'currency'> & { confirmation: Confirmation },
    ) {
      const { direction, amount, currency } = body;
      const fingerprint = fingerprintOf([direction, amount, currency]);
      return open({ ...caller, kind: 'transfer', fingerprint }, body.confirmation, async (tx) => {
        const { mandateRef } = await auth.readUser(tx, caller.userId);
        if (!mandateRef) throw new ApiError(403, 'bank_link_required');
        return { direction, amount, currency, bankRef: mandateRef };
      });
    },

    async quote(
      caller: Omit<Caller, 'key'>,
      currency: CashCurrency,
      typed: string,
    ): Promise<ConversionQuote> {
      const { userId } = caller;
      await eligibility.requireGate(database, userId);
      const amount = await amountToSell(database, caller, currency, typed);
      if (rates.latest('USD')?.stale !== false) throw new ApiError(422, 'fx_rate_unavailable');
      const offer = await bank.quote({ amount, currency }).catch((error: unknown) => {
        throw error instanceof BankUnavailable ? bankUnavailable() : error;
      });
      // Less than a cent's worth of baht can still be withdrawn as it is.
      if (dec(offer.proceeds).eq(ZERO))
        throw new ApiError(422, 'too_small_to_convert', { field: 'amount' });
      const { proceeds, rateThb, expiresAt } = offer;
      const quote = { id: timeOrderedId(), amount, currency, proceeds, rateThb };
      await database.orm
        .insert(conversionQuotes)
        .values({ ...quote, userId, bankRef: offer.id, expiresAt: new Date(expiresAt) });
      return { ...quote, expiresAt, proceedsCurrency: otherCurrency(currency) };
    },

    convert: (
      caller: Caller,
      { quoteId, confirmation }: { quoteId: string; confirmation: Confirmation },
    ) =>
      open(
        { ...caller, kind: 'conversion', fingerprint: fingerprintOf([quoteId]) },
        confirmation,
        async (tx) => {
          const [quote] = await tx.orm
            .delete(conversionQuotes)
            .where(
              and(eq(conversionQuotes.id, quoteId), eq(conversionQuotes.userId, caller.userId)),
            )
            .returning();
          if (!quote || quote.expiresAt <= clock.now()) throw new ApiError(409, 'quote_expired');
          const { amount, currency, bankRef, proceeds, rateThb } = quote;
          return { direction: 'convert', amount, currency, bankRef, proceeds, rateThb };
        },
      ),
  };
}
