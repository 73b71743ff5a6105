import { button, expect, openAs, shown, test } from '../harness';
import { buyAndFill, expectState } from '../harness/trading';

test('a type that is switched off sends nothing, and a row opens its subject', async ({
  page,
  standin,
}) => {
  const investor = await standin.newInvestor();
  const { api } = investor;
  const instrumentId = standin.idOf('PTT');
  await api.createAlert({ body: { instrumentId, condition: 'above', price: '21' } });
  await openAs(page, investor, '/notifications');
  await button(page, 'Notification settings').click();
  await expect(page.getByRole('switch')).toHaveCount(4);
  await page.getByRole('switch', { name: 'Price alerts' }).click();
  await expect
    .poll(() => api.getNotificationSettings())
    .toMatchObject({ alert: false, fill: true });
  await button(page, 'Back').click();

  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '22' } });
  await buyAndFill(standin, investor, { symbol: 'TTB', quantity: '100', limitPrice: '2' });
  await expect(shown(page, '1 unread')).toBeVisible();
  await button(page, /Buy TTB: filled/).click();

  await expectState(page, 'Filled');
  await expect
    .poll(() => api.listNotifications())
    .toMatchObject({ unread: 0, items: [{ type: 'fill' }] });
});
