import { randomFillSync } from 'node:crypto';
import { PNG } from 'pngjs';
import { button, expect, expectAccessible, shown, test } from '../harness';
import {
  addPhotosFromGallery,
  field,
  fillDetails,
  NATIONAL_ID,
  signInByCode,
} from '../harness/registration';

/** Twelve megapixels of noise: many times what the server takes, unless the app shrinks it. */
function hugePhoto() {
  const image = new PNG({ width: 4000, height: 3000 });
  randomFillSync(image.data);
  return PNG.sync.write(image, { colorType: 2, deflateLevel: 0, filterType: 0 });
}

test('an applicant who quits at the questionnaire resumes there, with earlier answers saved', async ({
  page,
  standin,
}) => {
  const choice = (name: string) => page.getByRole('radio', { name });
  await page.goto('/');
  await signInByCode(page, standin, '081-234-5678');
  await fillDetails(page);
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await addPhotosFromGallery(page, hugePhoto());
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await choice('35 to 44').click();
  await button(page, 'Continue').click();
  const saved = page.waitForResponse(
    (reply) => reply.request().postData()?.includes('[3,4,') === true,
  );
  await choice('Less than a quarter').click();
  await saved;

  await page.goto('/');

  await expect(shown(page, 'Question 3 of 10')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(choice('Less than a quarter')).toBeChecked();
  await button(page, 'Back').click();
  await expect(choice('35 to 44')).toBeChecked();
  await button(page, 'Back').click();
  await expect(shown(page, 'Added')).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(field(page, 'National ID')).toHaveValue(NATIONAL_ID);
});
