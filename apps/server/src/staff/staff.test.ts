import { newReviewer, startStandin } from '@sft/cli/testing';
import { afterAll, expect, it } from 'vitest';
import { totpAt } from '.';

const standin = await startStandin();
afterAll(() => standin.close());
const { clock, staff, database } = standin.backend;

const signIn = ({ email, password, totpSecret }, at = clock.now()) =>
  standin.clientFor().signInStaff({ body: { email, password, totp: totpAt(totpSecret, at) } });
const refused = { code: 'wrong_password' };

it('makes the codes of RFC 6238', () => {
  expect(totpAt('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', new Date(59_000))).toBe('287082');
});

it('needs both the password and a fresh code, and takes a code once', async () => {
  const member = await newReviewer(standin);
  await expect(signIn({ ...member, password: 'not it' })).rejects.toMatchObject(refused);
  await expect(signIn(member, new Date(clock.now().getTime() - 120_000))).rejects.toMatchObject(
    refused,
  );

  const { token, member: shown } = await signIn({ ...member, email: member.email.toUpperCase() });
  expect(shown).toEqual({ id: member.id, email: member.email, name: member.name });
  expect(await standin.clientFor(token).getStaffMember()).toEqual(shown);
  await expect(signIn(member)).rejects.toMatchObject(refused);
});

it('shuts a disabled member out at once', async () => {
  const member = await newReviewer(standin);
  await staff.disable(member.email, { operator: 'test' });
  await expect(member.api.listKycCases()).rejects.toMatchObject({ status: 401 });
  await expect(signIn(member)).rejects.toMatchObject(refused);
});

it('ends a console session after thirty idle minutes', async () => {
  const { api } = await newReviewer(standin);
  await standin.sandbox.moveClock({
    body: { now: new Date(clock.now().getTime() + 30 * 60_000).toISOString() },
  });
  await expect(api.getStaffMember()).rejects.toMatchObject({ status: 401 });
});

it('keeps a record that cannot be rewritten', async () => {
  const { id } = await newReviewer(standin);
  expect(await staff.recentActions(5, id)).toMatchObject([
    { entry: { action: 'staff.create', operator: 'test' } },
  ]);
  await expect(database.query('delete from staff_actions')).rejects.toThrow('append only');
});
