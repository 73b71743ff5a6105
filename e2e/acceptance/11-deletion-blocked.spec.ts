import { button, expect, expectAccessible, openAs, test } from '../harness';
import { newShareholder } from '../harness/trading';

test('a user with holdings cannot delete the account, and is shown the closing checklist', async ({
  page,
  standin,
}) => {
  const investor = await newShareholder(standin);
  await openAs(page, investor, '/profile');
  await button(page, 'Retake the questionnaire').waitFor();
  await expectAccessible(page);
  await button(page, 'Delete account and data').click();

  await expect(page.getByTestId('closing-checklist')).toContainText(
    /Sell your holdings.*Withdraw your cash/,
  );
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expectAccessible(page);
  const request = investor.api.requestDeletion({ body: { confirmation: investor.confirmation } });
  await expect(request).rejects.toMatchObject({ status: 409, code: 'deletion_blocked' });

  await button(page, /Sell your holdings/).click();
  await expect(page.getByTestId('portfolio-total')).toBeVisible();
});
