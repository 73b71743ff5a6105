import { calendarFor, dec, phaseAt } from '../src';

export const bangkok = (time) => new Date(`${time.replace(' ', 'T')}+07:00`);

export const SEEDED = { seed: 20270106, numRuns: 300 };

const INSTRUMENTS = {
  th_stock: { currency: 'THB', riskLevel: 5, lotSize: 100, price: '20' },
  us_stock: { currency: 'USD', riskLevel: 5, lotSize: 1, price: '100' },
  hk_stock: { currency: 'HKD', riskLevel: 5, lotSize: 100, price: '40' },
  crypto: { currency: 'THB', riskLevel: 5, lotSize: 1, price: '3000000' },
  fund: { currency: 'THB', riskLevel: 4, lotSize: 1, minAmount: '500', price: '12.3457' },
  tax_fund: { currency: 'THB', riskLevel: 4, lotSize: 1, price: '10' },
  offshore_fund: { currency: 'USD', riskLevel: 5, lotSize: 1, feeRate: '0.01', price: '25' },
  bond: {
    currency: 'THB',
    riskLevel: 3,
    lotSize: 1,
    couponRate: '0.0365',
    maturity: '2030-06-17',
    price: '1012.5',
  },
};

/** An approved level-5 investor with 10,000 in cash, on a Wednesday morning. */
export function factsFor(assetClass, changes = {}) {
  const { price, ...instrument } = INSTRUMENTS[assetClass];
  const now = changes.now ?? bangkok('2027-01-06 10:30');
  const calendar = calendarFor(assetClass);
  const rates = {
    USD: { rateThb: dec('36'), stale: false },
    HKD: { rateThb: dec('4.5'), stale: false },
  };
  return {
    now,
    instrument: { assetClass, ...instrument, ...changes.instrument },
    market: {
      calendar,
      phase: phaseAt(calendar, now),
      price,
      previousClose: price,
      rates,
      ...changes.market,
    },
    balances: { cash: '10000', units: '0', ...changes.balances },
    investor: {
      kycStatus: 'approved',
      atsStatus: 'active',
      riskLevel: 5,
      riskScoredAt: '2026-06-01T00:00:00Z',
      disclosureAcked: true,
      ...changes.investor,
    },
  };
}

export const limit = (side, quantity, limitPrice) => ({
  side,
  type: 'limit',
  quantity,
  limitPrice,
});

/** Decimals as strings, so that a failure shows figures. */
export const plain = (value) => JSON.parse(JSON.stringify(value));
