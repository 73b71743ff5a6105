import type { BankQuote, BankQuoteRequest, BankRate } from '@sft/contract/protocols';
import { dec } from '@sft/domain';
import { randomUUID } from 'node:crypto';
import type { Records } from './records';

const QUOTE_LIFE_MS = 60_000;
const ROUND_DOWN = 0;

/** `spread` is the fraction by which a firm quote is worse than the indicative rate. */
export function createExchange(records: Records, now: () => Date, spread: string) {
  const hasExpired = (quote: BankQuote) => now() > new Date(quote.expiresAt);

  function rates(): BankRate[] {
    const asOf = now().toISOString();
    return Object.entries(records.rates).map(([currency, rateThb]) => ({
      currency,
      rateThb,
      asOf,
    }));
  }

  function quote({ amount, currency }: BankQuoteRequest): BankQuote {
    for (const old of Object.values(records.quotes).filter(hasExpired)) {
      delete records.quotes[old.id];
    }
    const buysDollars = currency === 'THB';
    const markup = buysDollars ? dec('1').plus(spread) : dec('1').minus(spread);
    const rate = markup.times(records.rates.USD).round(4);
    const proceeds = buysDollars ? dec(amount).div(rate) : dec(amount).times(rate);
    const firm = {
      id: randomUUID(),
      rateThb: rate.toString(),
      proceeds: proceeds.toFixed(2, ROUND_DOWN),
      expiresAt: new Date(now().getTime() + QUOTE_LIFE_MS).toISOString(),
    };
    records.quotes[firm.id] = { ...firm, amount, currency };
    return firm;
  }

  /** Uses up a quote, and says whether it was still good for this sale. */
  function take(quoteId: string, { amount, currency }: BankQuoteRequest): boolean {
    const firm = records.quotes[quoteId];
    delete records.quotes[quoteId];
    return !!firm && !hasExpired(firm) && firm.currency === currency && dec(amount).eq(firm.amount);
  }

  return { rates, quote, take };
}
