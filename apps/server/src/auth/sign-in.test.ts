import {
  codeSentTo,
  madeUpPhone,
  newApplicant,
  signInByCode,
  startStandin,
  TEST_PIN,
} from '@sft/cli/testing';
import { afterAll, describe, expect, it } from 'vitest';

const standin = await startStandin();
afterAll(() => standin.close());
const stranger = standin.clientFor();

const pass = (minutes) =>
  standin.sandbox.moveClock({
    body: { now: new Date(standin.backend.clock.now().getTime() + minutes * 60_000).toISOString() },
  });
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');
const codesOf = async (calls) =>
  (await Promise.allSettled(calls)).map((result) => result.reason?.code ?? 'ok');
const countOf = (codes, wanted) => codes.filter((code) => code === wanted).length;

async function askCode(to = madeUpPhone()) {
  await stranger.requestOtp({ body: { to } });
  return { to, code: await codeSentTo(standin, to) };
}

describe('one-time codes', () => {
  it('reach one account however the phone is typed', async () => {
    const ids = new Set();
    for (const typed of ['081-234-5678', '+66 81 234 5678', '๐๘๑๒๓๔๕๖๗๘']) {
      ids.add((await signInByCode(standin, typed)).userId);
    }
    expect(ids.size).toBe(1);
  });

  it('arrive by e-mail, in any letter case and in the language asked for', async () => {
    const { user } = await signInByCode(standin, ' New.Investor@Example.com ');
    expect(user).toMatchObject({
      email: 'new.investor@example.com',
      phone: null,
      kycStatus: 'draft',
    });

    await fetch(`${standin.baseUrl}/auth/otp/request`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'accept-language': 'th' },
      body: JSON.stringify({ to: 'new.investor@example.com' }),
    });
    expect(standin.simulator.inbox.latestMessage('new.investor@example.com')).toMatchObject({
      subject: 'รหัสยืนยันของคุณ',
      text: expect.stringContaining('ห้ามบอกผู้อื่น'),
    });
  });

  it('answer alike for a known and an unknown phone', async () => {
    const { phone } = await standin.newInvestor();
    for (const request of [stranger.requestOtp, stranger.requestRecoveryCode]) {
      const known = await request({ body: { to: phone } });
      const unknown = await request({ body: { to: madeUpPhone() } });
      expect({ ...known, to: '' }).toEqual({ ...unknown, to: '' });
    }
  });

  it('work once, even when sent several times at once', async () => {
    const body = await askCode();
    const codes = await codesOf(Array.from({ length: 4 }, () => stranger.verifyOtp({ body })));
    expect(countOf(codes, 'ok')).toBe(1);
  });

  it('expire after five minutes', async () => {
    const body = await askCode();
    await pass(5);
    await expect(stranger.verifyOtp({ body })).rejects.toMatchObject({ code: 'wrong_code' });
  });

  it('give twenty parallel guesses five tries, and then refuse the right code', async () => {
    const { to, code } = await askCode();
    const codes = await codesOf(
      Array.from({ length: 20 }, (_, n) =>
        stranger.verifyOtp({ body: { to, code: otherThan(code, n + 1) } }),
      ),
    );
    expect([countOf(codes, 'wrong_code'), countOf(codes, 'code_exhausted')]).toEqual([5, 15]);
    await expect(stranger.verifyOtp({ body: { to, code } })).rejects.toMatchObject({ status: 429 });
  });

  it('are limited to six an hour for one phone', async () => {
    const body = { to: madeUpPhone() };
    const codes = await codesOf(Array.from({ length: 10 }, () => stranger.requestOtp({ body })));
    expect([countOf(codes, 'ok'), countOf(codes, 'too_many_attempts')]).toEqual([6, 4]);
    await pass(60);
    await expect(stranger.requestOtp({ body })).resolves.toMatchObject({ channel: 'sms' });
  });

  it('serve only the purpose that they were sent for', async () => {
    const to = madeUpPhone();
    await stranger.requestRecoveryCode({ body: { to } });
    const body = { to, code: await codeSentTo(standin, to) };
    await expect(stranger.verifyOtp({ body })).rejects.toMatchObject({ code: 'wrong_code' });
  });

  it('say so when the gateway refuses them', async () => {
    const sms = { ...standin.backend.settings.sms, apiKey: 'not the key' };
    const log = standin.options.log.child({}, { level: 'silent' });
    const broken = await startStandin({ settings: { sms }, log });
    const sent = broken.clientFor().requestOtp({ body: { to: madeUpPhone() } });
    await expect(sent).rejects.toMatchObject({ status: 503, code: 'code_not_sent' });
    await broken.close();
  });
});

describe('passwords', () => {
  const password = 'a long passphrase';

  it('are refused alike when wrong and when nobody has that phone', async () => {
    const { phone, userId } = await standin.newInvestor({ password });
    const signIn = (login, typed) =>
      stranger.signInWithPassword({ body: { login, password: typed } });
    expect((await signIn(phone, password)).user.id).toBe(userId);
    const wrong = await signIn(phone, 'something else').catch((error) => error.body);
    expect(wrong.code).toBe('wrong_password');
    expect(await signIn(madeUpPhone(), password).catch((error) => error.body)).toEqual(wrong);
  });

  it('give twenty parallel guesses five tries a quarter of an hour', async () => {
    const { phone: login } = await standin.newInvestor({ password });
    const codes = await codesOf(
      Array.from({ length: 20 }, (_, n) =>
        stranger.signInWithPassword({ body: { login, password: `guess ${n}` } }),
      ),
    );
    expect([countOf(codes, 'wrong_password'), countOf(codes, 'too_many_attempts')]).toEqual([
      5, 15,
    ]);
    await pass(15);
    await expect(stranger.signInWithPassword({ body: { login, password } })).resolves.toBeDefined();
  });

  it('end the other sessions when changed', async () => {
    const { phone, api } = await standin.newInvestor();
    const elsewhere = await signInByCode(standin, phone);
    expect(await api.setPassword({ body: { password, pin: TEST_PIN } })).toMatchObject({
      hasPassword: true,
    });
    await expect(elsewhere.api.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(api.getMe()).resolves.toBeDefined();
  });
});

describe('a session', () => {
  const refresh = ({ refreshToken }) => stranger.refreshSession({ body: { refreshToken } });

  it('lives on through heartbeats and refreshes', async () => {
    const first = await signInByCode(standin);
    await pass(9);
    await first.api.heartbeat();
    await pass(14);
    await expect(first.api.getMe()).rejects.toMatchObject({ status: 401 });
    const { token } = await refresh(first);
    expect((await standin.clientFor(token).getMe()).id).toBe(first.userId);
  });

  it('ends after fifteen silent minutes', async () => {
    const session = await signInByCode(standin);
    await pass(15);
    await expect(refresh(session)).rejects.toMatchObject({ status: 401 });
  });

  it('forgives a repeated refresh at once, and ends on a later one', async () => {
    const first = await signInByCode(standin);
    await refresh(first);
    const retried = await refresh(first);
    await standin.clientFor(retried.token).getMe();
    await pass(2);
    await expect(refresh(first)).rejects.toMatchObject({ status: 401 });
    await expect(standin.clientFor(retried.token).getMe()).rejects.toMatchObject({ status: 401 });
  });

  it('ends on signing out', async () => {
    const session = await signInByCode(standin);
    await session.api.signOut();
    await expect(session.api.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(refresh(session)).rejects.toMatchObject({ status: 401 });
  });

  it('takes neither its refresh token nor its bare id as a bearer token', async () => {
    const { token, refreshToken } = await signInByCode(standin);
    for (const forged of [refreshToken, token.slice(0, 37)]) {
      await expect(standin.clientFor(forged).getMe()).rejects.toMatchObject({ status: 401 });
    }
  });
});

describe('recovery', () => {
  async function recover(to, nationalId, secret) {
    await stranger.requestRecoveryCode({ body: { to } });
    return stranger.recoverAccount({
      body: { to, code: await codeSentTo(standin, to), nationalId, secret },
    });
  }

  it('resets a locked PIN, and revokes device keys and other sessions', async () => {
    const { to, api, draft, userId } = await newApplicant(standin);
    const { deviceKey } = await api.addDeviceKey({ body: { pin: TEST_PIN } });
    await codesOf(Array.from({ length: 5 }, () => api.checkPin({ body: { pin: '000001' } })));

    const session = await recover(to, draft.details.nationalId, { kind: 'pin', value: '918273' });
    expect(session.user).toMatchObject({ pinLocked: false, biometric: false });
    await standin.clientFor(session.token).checkPin({ body: { pin: '918273' } });
    await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
    await expect(standin.backend.auth.confirm(userId, { deviceKey })).rejects.toMatchObject({
      code: 'unknown_device_key',
    });
  });

  it('resets a password only with the national ID on file', async () => {
    const { to, draft } = await newApplicant(standin);
    const secret = { kind: 'password', value: 'a new passphrase' };
    const signIn = () =>
      stranger.signInWithPassword({ body: { login: to, password: secret.value } });

    await expect(recover(to, '1101700203450', secret)).rejects.toMatchObject({
      code: 'wrong_recovery',
    });
    await expect(signIn()).rejects.toMatchObject({ code: 'wrong_password' });
    await recover(to, draft.details.nationalId, secret);
    await expect(signIn()).resolves.toBeDefined();
  });
});
