import {
  codeSentTo,
  madeUpPhone,
  newApplicant,
  newReviewer,
  signInByCode,
  startStandin,
  TEST_PIN,
} from '@sft/cli/testing';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

const standin = await startStandin();
afterAll(() => standin.close());
const reviewer = await newReviewer(standin);
const { bank } = standin.simulator;

afterEach(() => {
  bank.setMode('normal');
  bank.setCallbackMode('normal');
});

async function approve(userId) {
  await reviewer.decide(userId);
  await standin.settle();
}

async function newCustomer() {
  const applicant = await newApplicant(standin);
  await approve(applicant.userId);
  return applicant;
}

const linkOf = async ({ api }) => (await api.getMe()).bankLink;
const passAMinute = () =>
  standin.sandbox.moveClock({
    body: { now: new Date(standin.backend.clock.now().getTime() + 60_000).toISOString() },
  });

describe('the bank mandate', () => {
  it('can be retried after the bank refuses it', async () => {
    bank.setMode('refuse');
    const customer = await newCustomer();
    expect((await linkOf(customer)).atsStatus).toBe('failed');

    bank.setMode('normal');
    await customer.api.retryMandate();
    await standin.settle();
    expect((await linkOf(customer)).atsStatus).toBe('active');
    await expect(customer.api.retryMandate()).rejects.toMatchObject({ code: 'mandate_not_failed' });
  });

  it.each(['unreachable', 'lose_answer', 'slow'])(
    'is chased after a bank that was %s and never calls back',
    async (mode) => {
      bank.setCallbackMode('missing');
      bank.setMode(mode);
      const customer = await newCustomer();
      expect((await linkOf(customer)).atsStatus).toBe('requested');

      bank.setMode('normal');
      await passAMinute();
      expect((await linkOf(customer)).atsStatus).toBe('active');
    },
  );

  it("turns active on a slow bank's callback", async () => {
    bank.setMode('slow');
    const customer = await newCustomer();
    bank.setMode('normal');
    await bank.callbacksDelivered();
    expect((await linkOf(customer)).atsStatus).toBe('active');
  });
});

describe('a new bank account', () => {
  const change = ({ api }, accountNumber, pin = TEST_PIN) =>
    api.requestBankChange({ body: { account: { bankCode: '014', accountNumber }, pin } });

  it('needs the PIN and a review, and then replaces the old mandate', async () => {
    const customer = await newCustomer();
    const [old] = await standin.backend.database.query(
      'select id from mandates where user_id = $1',
      [customer.userId],
    );
    await expect(change(customer, '1112223334', '000001')).rejects.toMatchObject({
      code: 'wrong_pin',
    });
    await change(customer, '1112223334');
    await expect(change(customer, '5556667778')).rejects.toMatchObject({
      code: 'change_under_review',
    });
    expect((await linkOf(customer)).bankCode).toBe('004');

    await approve(customer.userId);
    expect(await linkOf(customer)).toEqual({
      bankCode: '014',
      accountMasked: '•••• 3334',
      atsStatus: 'active',
    });
    await passAMinute();
    expect(await standin.backend.bank.findMandate(old.id)).toMatchObject({ reason: 'revoked' });
  });

  it('leaves the old link working when the bank refuses the new one', async () => {
    const customer = await newCustomer();
    await change(customer, '9999999999');
    await approve(customer.userId);
    expect(await linkOf(customer)).toMatchObject({ bankCode: '004', atsStatus: 'active' });
    expect((await customer.api.getKyc()).mandate).toMatchObject({
      bankCode: '014',
      atsStatus: 'failed',
    });
  });

  it('is not for an applicant', async () => {
    await expect(change(await newApplicant(standin), '1112223334')).rejects.toMatchObject({
      code: 'account_not_open',
    });
  });
});

describe('a new phone', () => {
  async function change({ api }, phone) {
    await api.requestContactCode({ body: { to: phone } });
    return api.requestPhoneChange({
      body: { phone, code: await codeSentTo(standin, phone), pin: TEST_PIN },
    });
  }

  it('takes over only after its review', async () => {
    const [customer, phone] = [await newCustomer(), madeUpPhone()];
    await change(customer, phone);
    await reviewer.decide(customer.userId, { decision: 'reject', note: 'Please call us' });
    expect(await customer.api.getMe()).toMatchObject({ phone: customer.to, kycStatus: 'approved' });

    await change(customer, phone);
    await approve(customer.userId);
    expect((await signInByCode(standin, phone)).userId).toBe(customer.userId);
    expect((await signInByCode(standin, customer.to)).userId).not.toBe(customer.userId);
  });

  it("cannot be another account's, at the request or at the decision", async () => {
    const [customer, phone] = [await newCustomer(), madeUpPhone()];
    await expect(change(customer, (await standin.newInvestor()).phone)).rejects.toMatchObject({
      code: 'contact_taken',
    });
    await change(customer, phone);
    await signInByCode(standin, phone);
    await expect(reviewer.decide(customer.userId)).rejects.toMatchObject({ code: 'contact_taken' });
  });
});
