import { codeSentTo, signInByCode, startStandin, TEST_PIN } from '@sft/cli/testing';
import { afterAll, describe, expect, it } from 'vitest';

const standin = await startStandin();
afterAll(() => standin.close());
const { confirm } = standin.backend.auth;

const failureOf = (call) =>
  call.then(
    () => undefined,
    (error) => error,
  );
const tryPin = (api, pin) => failureOf(api.checkPin({ body: { pin } }));

describe('the PIN', () => {
  it('locks after five misses, until a code to the phone unlocks it', async () => {
    const { api, phone } = await standin.newInvestor();
    for (const triesLeft of [4, 3, 2, 1, 0]) {
      expect(await tryPin(api, '000001')).toMatchObject({
        status: 422,
        code: 'wrong_pin',
        params: { triesLeft },
      });
    }
    expect(await tryPin(api, TEST_PIN)).toMatchObject({ status: 403, code: 'pin_locked' });
    // Reading goes on, and signing in again does not lift the lock.
    expect((await signInByCode(standin, phone)).user.pinLocked).toBe(true);

    await api.requestPinUnlock();
    await api.unlockPin({ body: { code: await codeSentTo(standin, phone) } });
    expect(await tryPin(api, TEST_PIN)).toBeUndefined();
  });

  it('starts counting afresh after a right one', async () => {
    const { api } = await standin.newInvestor();
    await tryPin(api, '000001');
    await tryPin(api, TEST_PIN);
    expect((await tryPin(api, '000001')).params.triesLeft).toBe(4);
  });

  it.each([
    ['different', (n) => String(100_000 + n)],
    ['identical', () => '000001'],
  ])('gives twenty %s parallel guesses five tries', async (_, guess) => {
    const { api } = await standin.newInvestor();
    const failures = await Promise.all(Array.from({ length: 20 }, (_, n) => tryPin(api, guess(n))));
    expect(failures.map(({ code }) => code).sort()).toEqual([
      ...Array(15).fill('pin_locked'),
      ...Array(5).fill('wrong_pin'),
    ]);
  });

  it('passes 200 right ones at once, and not the wrong one among them', async () => {
    const { userId } = await standin.newInvestor();
    const pins = Array.from({ length: 201 }, (_, n) => (n === 100 ? '000001' : TEST_PIN));
    const failures = await Promise.all(pins.map((pin) => failureOf(confirm(userId, { pin }))));
    expect(failures.flatMap((failure, n) => (failure ? [n] : []))).toEqual([100]);
  });

  it('is set once, must not be guessable, and changes only with the old one', async () => {
    const { api } = await signInByCode(standin);
    for (const newPin of ['111111', '123456', '654321', '121212']) {
      await expect(api.setPin({ body: { newPin } })).rejects.toMatchObject({
        code: 'guessable_pin',
      });
    }
    await api.setPin({ body: { newPin: TEST_PIN } });
    await expect(api.setPin({ body: { newPin: '918273' } })).rejects.toMatchObject({
      code: 'pin_already_set',
    });
    await expect(
      api.changePin({ body: { pin: '000001', newPin: '918273' } }),
    ).rejects.toMatchObject({ code: 'wrong_pin' });

    await api.changePin({ body: { pin: TEST_PIN, newPin: '918273' } });
    expect(await tryPin(api, TEST_PIN)).toMatchObject({ code: 'wrong_pin' });
    expect(await tryPin(api, '918273')).toBeUndefined();
  });
});

describe('a device key', () => {
  async function enrolled() {
    const investor = await standin.newInvestor();
    const { id, deviceKey } = await investor.api.addDeviceKey({ body: { pin: TEST_PIN } });
    await confirm(investor.userId, { deviceKey });
    return { ...investor, id, deviceKey };
  }

  it('confirms for its owner only, and not once revoked', async () => {
    const [{ api, userId, id, deviceKey }, other] = await Promise.all([enrolled(), enrolled()]);
    await expect(confirm(other.userId, { deviceKey })).rejects.toMatchObject({
      code: 'unknown_device_key',
    });
    await api.removeDeviceKey({ params: { id } });
    await expect(confirm(userId, { deviceKey })).rejects.toMatchObject({
      code: 'unknown_device_key',
    });
  });

  it('does not get round the PIN lock', async () => {
    const { api, userId, deviceKey } = await enrolled();
    await Promise.all(Array.from({ length: 5 }, () => tryPin(api, '000001')));
    await expect(confirm(userId, { deviceKey })).rejects.toMatchObject({ code: 'pin_locked' });
  });
});
