import { createRunningClock, openPostgres, systemClock, totpAt } from '@sft/server';
import { expect, it, onTestFinished } from 'vitest';
import { createPostgresDatabase, runCommand, startStandin } from '../testing';

it('creates an account that signs in to a running server, and disables it there', async () => {
  const store = await createPostgresDatabase();
  const database = await openPostgres(store.url);
  const standin = await startStandin({ database, clock: createRunningClock() });
  onTestFinished(() => standin.close().then(database.close).then(store.drop));
  const env = { DATABASE_URL: store.url, SERVER_SECRET: standin.options.secret };
  const staff = (...args) => runCommand(['staff', ...args], { env });

  const { stdout } = await staff('create', 'Reviewer@Broker.example', '--name', 'Test reviewer');
  const password = /Password: (\S+)/.exec(stdout)[1];
  const totp = totpAt(/secret: (\S+)/.exec(stdout)[1], systemClock.now());
  const email = 'reviewer@broker.example';
  const { token } = await standin.clientFor().signInStaff({ body: { email, password, totp } });

  expect(await staff('create', email, '--name', 'Again')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has an account'),
  });
  expect((await staff('disable', email)).code).toBe(0);
  await expect(standin.clientFor(token).getStaffMember()).rejects.toMatchObject({ status: 401 });

  const lines = (await staff('log')).stdout.trim().split('\n');
  expect(lines.map((line) => JSON.parse(line).action)).toEqual([
    'staff.disable',
    'staff.sign_in',
    'staff.create',
  ]);
});
