import type { Page } from '@playwright/test';
import { button, expect, loadServerKit, type Standin } from '.';

export const NATIONAL_ID = '1-1017-00203-45-0';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function signInByCode(page: Page, standin: Standin, to: string) {
  await field(page, 'Mobile number or e-mail').fill(to);
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').waitFor();
  const { code } = await standin.sandbox.getInbox({ query: { to } });
  await field(page, 'Six-digit code').fill(code!);
}

export async function fillDetails(page: Page) {
  await field(page, 'First name').fill('Test');
  await field(page, 'Last name').fill('Applicant');
  await field(page, 'National ID').fill(NATIONAL_ID);
  await field(page, 'Date of birth').fill('29/02/2543');
  await field(page, 'Address').fill('1 Example Road, Bangkok');
  await page.getByRole('checkbox').click();
}

/** For a browser that has not been given the camera. */
export async function addPhotosFromGallery(page: Page, idCard?: Buffer) {
  const photos = { ...(await loadServerKit()).samplePhotos(), ...(idCard && { idCard }) };
  await button(page, 'Take photo').first().click();
  for (const [kind, buffer] of Object.entries(photos)) {
    const card = page.getByTestId(`photo-${kind}`);
    const chooser = page.waitForEvent('filechooser');
    await button(card, 'Choose from gallery').click();
    await (await chooser).setFiles({ name: `${kind}.png`, mimeType: 'image/png', buffer });
    await expect(card).toContainText('Added');
  }
}
