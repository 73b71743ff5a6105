import { button, expect, expectAccessible, openAs, test } from '../harness';

test('a user with holdings cannot delete the account, and is shown the closing checklist', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  const order = await investor.order({
    instrumentId: standin.idOf('PTT'),
    quantity: '100',
    limitPrice: '20',
  });
  await standin.settle();
  await standin.sandbox.sendFill({
    body: { orderId: order.id, quantity: '100', price: '20', fillId: 'F1' },
  });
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
