import { describe, expect, test } from 'vitest';
import { affordableLimitPrice, checkOrder, isGateRefusal, orderTypesFor, orderWarnings } from '..';
import { bangkok, factsFor, limit, plain } from '../../testing/facts';

const check = (draft, changes, assetClass = 'th_stock') =>
  plain(checkOrder(draft, factsFor(assetClass, changes)));
const buy = limit('buy', '100', '20');
const sell = limit('sell', '100', '20');
const holding = (units) => ({ balances: { units } });

describe('a Thai stock', () => {
  test('100 at 20 has no commission, a fee of 0.15 and a hold of 2,000.15', () => {
    expect(check(buy)).toMatchObject({
      ok: true,
      estimate: { commission: '0', regulatoryFee: '0.15', hold: '2000.15', queuedUntil: null },
    });
  });

  test.each([
    ['lot_size', 'quantity', limit('buy', '150', '20')],
    ['not_positive', 'quantity', limit('buy', '0', '20')],
    ['not_positive', 'quantity', limit('sell', '-100', '20')],
    ['not_positive', 'limitPrice', limit('buy', '100', '0')],
    ['required', 'limitPrice', limit('buy', '100', null)],
    ['required', 'quantity', limit('buy', null, '20')],
    ['tick_size', 'limitPrice', limit('buy', '100', '20.001')],
    ['price_band', 'limitPrice', limit('buy', '100', '26.1')],
    ['price_band', 'limitPrice', limit('buy', '100', '13.95')],
    ['insufficient_cash', 'quantity', limit('buy', '500', '20')],
    ['insufficient_units', 'quantity', sell],
    ['not_for_order_type', 'amount', { ...buy, amount: '2000' }],
    ['not_for_order_type', 'limitPrice', { ...buy, type: 'market' }],
    ['order_type_invalid', 'type', { side: 'buy', type: 'amount', amount: '2000' }],
    ['order_type_not_now', 'type', { side: 'buy', type: 'ato', quantity: '100' }],
  ])('is refused with %s on %s', (code, field, draft) => {
    expect(check(draft).refusal).toMatchObject({ code, field });
  });

  test('a price off the grid names its neighbours', () => {
    const { refusal } = check(limit('buy', '100', '60.10'), { market: { previousClose: '60' } });
    expect(refusal.params).toMatchObject({ below: '60.00', above: '60.25' });
  });

  test('the fee counts against the cash, to the satang', () => {
    expect(check(buy, { balances: { cash: '2000.15' } }).ok).toBe(true);
    expect(check(buy, { balances: { cash: '2000.14' } })).toMatchObject({
      refusal: { params: { needed: '฿2,000.15', available: '฿2,000.14' } },
      estimate: { total: '2000.15' },
    });
  });

  test("the venue's band and ticks win over our tables", () => {
    const market = { ceiling: '23', floor: '17', ticks: [{ from: '0', tick: '0.01' }] };
    expect(check(limit('buy', '100', '20.01'), { market }).ok).toBe(true);
    expect(check(limit('buy', '100', '23.01'), { market }).refusal.code).toBe('price_band');
  });

  test("after the close an order meets the next day's band, and is queued", () => {
    const evening = {
      now: bangkok('2027-01-06 19:00'),
      market: { price: '26', ceiling: '26', floor: '14' },
    };
    expect(check(limit('buy', '100', '30'), evening).estimate.queuedUntil).toBe(
      '2027-01-07T02:30:00.000Z',
    );
    expect(check(limit('buy', '100', '30'), evening).ok).toBe(true);
    expect(check(limit('buy', '100', '15'), evening).refusal.code).toBe('price_band');
  });

  test('a market buy holds at the ceiling, and an auction order one tick above', () => {
    const unpriced = (type, now) => check({ side: 'buy', type, quantity: '100' }, { now }).estimate;
    expect(unpriced('market')).toMatchObject({ total: '2000.15', hold: '2600.19' });
    expect(unpriced('ato', bangkok('2027-01-06 09:45')).hold).toBe('2610.2');
  });

  test('a limit at the best offer is proposed when only the larger hold does not fit', () => {
    const offer = (cash) =>
      affordableLimitPrice(
        { side: 'buy', type: 'market', quantity: '100' },
        factsFor('th_stock', { balances: { cash }, market: { bestOffer: '20.05' } }),
      );
    expect(plain(['2000', '2100', '3000'].map(offer))).toEqual([null, '20.05', null]);
  });

  test('a remainder under one lot can be sold, but only whole', () => {
    expect(check(limit('sell', '50', '20'), holding('50')).ok).toBe(true);
    expect(check(limit('sell', '30', '20'), holding('50')).refusal.code).toBe('lot_size');
  });

  test.each([
    ['pre_open', ['limit', 'ato']],
    ['open', ['limit', 'market']],
    ['pre_close', ['limit', 'atc']],
    ['closed', ['limit', 'market', 'ato', 'atc']],
  ])('in %s the ticket offers %j', (phase, types) => {
    expect(orderTypesFor('th_stock', phase)).toEqual(types);
  });

  test('a limit far through the market gets a warning; one far behind it does not', () => {
    const codes = (draft) => orderWarnings(draft, factsFor('th_stock')).map(({ code }) => code);
    expect(codes(limit('buy', '100', '22'))).toEqual(['limit_far_above_market']);
    expect(codes(limit('sell', '100', '18'))).toEqual(['limit_far_below_market']);
    expect(codes(limit('buy', '100', '18'))).toEqual([]);
  });
});

describe('who may trade what', () => {
  test.each([
    ['kyc_required', 'kyc_required', { investor: { kycStatus: 'draft' } }],
    ['kyc_pending', 'kyc_pending', { investor: { kycStatus: 'pending' } }],
    ['bank_link_required', 'bank_link_required', { investor: { atsStatus: 'failed' } }],
    ['account_suspended', 'account_suspended', { investor: { suspended: true } }],
    ['risk_profile_expired', 'risk_profile_expired', { investor: { riskScoredAt: '2025-01-05' } }],
    [undefined, undefined, { investor: { riskScoredAt: '2025-01-07' } }],
    ['disclosure_required', 'disclosure_required', { investor: { disclosureAcked: false } }],
    ['risk_ack_required', undefined, { investor: { riskLevel: 4 } }],
    ['balance_owed', undefined, { investor: { owes: true } }],
    ['instrument_sell_only', undefined, { instrument: { control: 'sell_only' } }],
    ['instrument_unrated', undefined, { instrument: { riskLevel: null } }],
    ['instrument_off', 'instrument_off', { instrument: { control: 'off' } }],
    ['product_unavailable', 'product_unavailable', { instrument: { available: false } }],
    ['trading_halted', 'trading_halted', { market: { signs: ['XD', 'SP'] } }],
    [undefined, undefined, { market: { signs: ['XD'] } }],
  ])('a buy gets %s and a sale %s when %j', (onBuy, onSale, changes) => {
    expect(check(buy, changes).refusal?.code).toBe(onBuy);
    expect(check(sell, { ...changes, ...holding('100') }).refusal?.code).toBe(onSale);
  });

  test('only the account gate is a gate refusal', () => {
    expect(isGateRefusal(check(buy, { investor: { kycStatus: 'rejected' } }).refusal)).toBe(true);
    expect(isGateRefusal(check(sell).refusal)).toBe(false);
  });

  test('"I understand" passes a higher risk level, but never the crypto gate', () => {
    const coin = { ...limit('buy', '0.001', '3000000'), acceptRisk: true };
    const at = (riskLevel) => ({ investor: { riskLevel }, ...holding('1') });
    expect(check(coin, at(4), 'crypto').ok).toBe(true);
    expect(check(coin, at(3), 'crypto').refusal.code).toBe('crypto_not_suitable');
    expect(check({ ...coin, side: 'sell' }, at(2), 'crypto').ok).toBe(true);
  });

  test('a consent is asked for only once the order is otherwise sound', () => {
    const changes = { investor: { disclosureAcked: false } };
    expect(check(limit('buy', '150', '20'), changes).refusal.code).toBe('lot_size');
  });
});

describe('other classes', () => {
  const rates = (USD, HKD) => ({ market: { rates: { USD, HKD } } });
  const old = { rateThb: '36', stale: true };

  test('100 USD of stock is about 3,600 THB, and a market order is protected at 3%', () => {
    expect(
      check({ side: 'buy', type: 'market', quantity: '1' }, {}, 'us_stock').estimate,
    ).toMatchObject({
      valueThb: '3600',
      commission: '0.1',
      total: '100.1',
      protectionPrice: '103',
      hold: '103.1',
    });
  });

  test('a Hong Kong order is paid from USD, and refused on a stale rate', () => {
    const order = limit('buy', '100', '40');
    expect(check(order, {}, 'hk_stock').estimate).toMatchObject({
      payCurrency: 'USD',
      total: '501.25',
    });
    const stale = rates(old, { rateThb: '4.5', stale: false });
    expect(check(order, stale, 'hk_stock').refusal.code).toBe('fx_rate_unavailable');
  });

  test('a US order needs a rate for its cost in baht, but an old one will do', () => {
    const order = limit('buy', '1', '100');
    expect(check(order, rates(old), 'us_stock').ok).toBe(true);
    expect(check(order, rates(null), 'us_stock').refusal.code).toBe('fx_rate_unavailable');
  });

  test('crypto trades in fractions, but not in dust that would cost nothing', () => {
    const code = (quantity) => check(limit('buy', quantity, '3000000'), {}, 'crypto').refusal?.code;
    expect(['0.00012345', '0.000000015', '0.00000001'].map(code)).toEqual([
      undefined,
      'too_many_decimals',
      'below_minimum',
    ]);
  });

  const byAmount = (side, amount) => ({ side, type: 'amount', amount });

  test('1,000.00 of a fund at 12.3457 is 80.9998 units, and a fee comes on top', () => {
    expect(check(byAmount('buy', '1000'), {}, 'fund').estimate).toMatchObject({
      units: '80.9998',
      hold: '1000',
      navDate: '2027-01-06',
    });
    expect(check(byAmount('buy', '1000'), {}, 'offshore_fund').estimate.hold).toBe('1010');
    expect(check(byAmount('buy', '499.99'), {}, 'fund').refusal.code).toBe('below_minimum');
  });

  test('a fund sale by amount holds every free unit and is capped at them', () => {
    const { estimate } = check(byAmount('sell', '5000'), holding('100'), 'fund');
    expect(estimate).toMatchObject({ hold: '100', units: '100', total: '1234.57' });
    expect(check(byAmount('sell', '5000'), {}, 'fund').refusal.code).toBe('insufficient_units');
  });

  test('selling everything ignores the minimum', () => {
    const sale = (quantity) =>
      check({ side: 'sell', type: 'amount', quantity }, holding('2'), 'fund');
    expect(sale('2').ok).toBe(true);
    expect(sale('1').refusal.code).toBe('below_minimum');
  });

  test('sales can have a cut-off of their own', () => {
    const changes = { instrument: { sellCutOff: '10:00' }, ...holding('100') };
    expect(check(byAmount('sell', '500'), changes, 'fund').estimate.navDate).toBe('2027-01-07');
    expect(check(byAmount('buy', '500'), changes, 'fund').estimate.navDate).toBe('2027-01-06');
  });

  test('selling a tax fund warns of its holding conditions', () => {
    expect(orderWarnings(byAmount('sell', '500'), factsFor('tax_fund'))).toMatchObject([
      { code: 'tax_fund_sale' },
    ]);
  });

  test('a bond buyer pays interest from the last coupon to settlement', () => {
    // 17 December to 8 January is 22 days, at 0.10 a day for each unit.
    expect(check(limit('buy', '5', '1012.5'), {}, 'bond').estimate).toMatchObject({
      value: '5062.5',
      accruedInterest: '11',
      fee: '5.06',
      hold: '5078.56',
    });
  });

  test('a bond is dealt in whole units of par, and not up to its maturity', () => {
    expect(check(limit('buy', '1.5', '1000'), {}, 'bond').refusal.code).toBe('face_value_step');
    const maturing = { instrument: { maturity: '2027-01-08' } };
    expect(check(limit('buy', '1', '1000'), maturing, 'bond').refusal.code).toBe('bond_matured');
  });
});
