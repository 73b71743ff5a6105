import type { CashBalance, CashCurrency, Language } from '@sft/contract';
import { bangkokDay, checkWithdrawable, sumOf, withdrawableCash, type Decimal } from '@sft/domain';
import type { Session } from '../database';
import { refusalError } from '../eligibility';
import { EMPTY_BALANCE, MAIN_BOOK, mainAccount } from '../ledger';
import type { CashDeps } from './deps';
import { readLiveTransfers } from './records';

export async function readCash({ ledger, clock }: CashDeps, session: Session, userId: string) {
  const balances = await ledger.balancesOf(session, [userId]);
  const live = await readLiveTransfers(session, userId);

  async function balanceIn(currency: CashCurrency): Promise<CashBalance> {
    const { available, held, owed } =
      balances.find(({ book, asset }) => book === MAIN_BOOK && asset === currency) ?? EMPTY_BALANCE;
    const unsettled = await ledger.unsettled(
      session,
      mainAccount(userId, currency),
      bangkokDay(clock.now()),
    );
    const leaving = live.filter((row) => row.currency === currency && row.direction !== 'deposit');
    return {
      currency,
      available: available.toFixed(2),
      onHold: held.toFixed(2),
      heldForTransfers: sumOf(leaving.map(({ amount }) => amount)).toFixed(2),
      withdrawable: withdrawableCash(available, unsettled.amount).toFixed(2),
      unsettled: unsettled.byDate.map(({ settlesOn, amount }) => ({
        date: settlesOn,
        amount: amount.toFixed(2),
      })),
      owed: owed.toFixed(2),
    };
  }
  return { THB: await balanceIn('THB'), USD: await balanceIn('USD') };
}

export function requireWithdrawable(balance: CashBalance, amount: Decimal, language: Language) {
  const refusal = checkWithdrawable(balance, amount, language);
  if (refusal) throw refusalError(refusal);
}
