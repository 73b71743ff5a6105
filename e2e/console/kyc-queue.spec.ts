import { button, expect, expectAccessible, loadServerKit, test } from '../harness';
import { decideCase, DESK, openCase, openConsole, pressAndConfirm } from '../harness/console';

test.use({ viewport: DESK });

test('staff sign in with a password and a code, and sign out', async ({ page, standin }) => {
  const { email, password, totp } = (await standin.sandbox.getDemo()).staff;
  await page.goto('/staff');
  await page.getByLabel('E-mail').fill(email.toUpperCase());
  await page.getByLabel('Password').fill(password);
  await page.getByLabel('Authenticator code').fill('12');
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('Authenticator code')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await page.getByLabel('Authenticator code').fill(totp);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'KYC Queue' })).toBeVisible();
  await page.getByRole('radio', { name: 'ไทย' }).check();
  await button(page, 'ออกจากระบบ').click();
  await expect(page.getByRole('heading', { name: 'เข้าสู่ระบบเจ้าหน้าที่' })).toBeVisible();
});

test('a case is rejected with a note, and only one of two reviewers decides it', async ({
  browser,
  standin,
}) => {
  const applicant = await (await loadServerKit()).newApplicant(standin);
  const [first, second] = [
    await openConsole(browser, standin),
    await openConsole(browser, standin),
  ];
  await openCase(second, 'Test Applicant');
  await expect(second.getByRole('img', { name: 'Selfie' })).toHaveJSProperty('complete', true);
  await expect(second.getByText('29 Feb 2000')).toBeVisible();
  await expectAccessible(second);

  const note = 'The photo is <b>blurred</b>';
  await decideCase(first, 'Test Applicant', { note });
  await expect(first.getByText('The queue is clear')).toBeVisible();
  await first.context().setOffline(true);
  await button(first, 'Refresh the list').click();
  await expect(button(first, 'Try again')).toBeVisible();

  await pressAndConfirm(second, 'Approve');
  await expect(second.getByText(note)).toBeVisible();
  await expect(second.getByRole('alert')).toBeVisible();
  await expectAccessible(second);
  expect((await applicant.api.getKyc()).status).toBe('rejected');
});
