import type { WebSocketRoute } from '@playwright/test';
import { button, expect, pressKeys, shown, test } from '../harness';
import {
  confirmBuy,
  enterPin,
  expectCleanBooks,
  expectState,
  fillLatest,
  openTicket,
  part,
} from '../harness/trading';

test('a trading day: queued, the auction, a partial fill, an amend, a dropped stream, expiry', async ({
  page,
  standin,
}) => {
  const at = (time: string) =>
    standin.sandbox.moveClock({ body: { now: `2027-01-07T${time}:00+07:00` } });
  const expectCash = async (held: string, spent: string) => {
    await expect(part(page, 'cash-held')).toContainText(held);
    await expect(part(page, 'cash-spent')).toContainText(spent);
  };
  const stream: { up: boolean; socket?: WebSocketRoute; greetings: number } = {
    up: true,
    greetings: 0,
  };
  await page.routeWebSocket('**/api/stream', (socket) => {
    if (!stream.up) return void socket.close();
    stream.socket = socket;
    socket.connectToServer().onMessage((frame) => {
      if (frame.includes('"ready"')) stream.greetings++;
      socket.send(frame);
    });
  });
  const investor = await standin.newInvestor();

  await test.step('before the market opens, the order is queued', async () => {
    await at('08:00');
    await openTicket(page, investor, standin.idOf('PTT'));
    await pressKeys(page, '300');
    await expect(part(page, 'line-queued')).toContainText('Thu 7 Jan 09:30');
    await confirmBuy(page);
    await expectState(page, 'Queued for next session');
    await expect(shown(page, /It will be sent on Thu 7 Jan 09:30/)).toBeVisible();
    await expectCash('฿6,000.45', '฿0.00');
  });

  await test.step('it joins the pre-open, and the auction fills a part at a better price', async () => {
    await at('09:30');
    await expectState(page, 'Open');
    await at('10:00');
    await fillLatest(standin, investor, '100', '19.95');
    await expectState(page, 'Partly filled');
    await expectCash('฿4,000.30', '฿1,995.15');
    await expect(part(page, 'cash-released')).toContainText('฿5.00');
  });

  await test.step('it is changed to 400 at 20.10', async () => {
    await at('11:00');
    await button(page, 'Change').click();
    await button(page, 'Raise the price').click();
    await button(page, 'Raise the price').click();
    await button(page, 'Raise the quantity').click();
    await expect(part(page, 'line-extraHold')).toContainText('฿2,030.15');
    await button(page, 'Confirm change').click();
    await enterPin(page);
    await expect(shown(page, 'Buy PTT · 400 shares at ฿20.10')).toBeVisible();
    await expectCash('฿6,030.45', '฿1,995.15');
  });

  await test.step('a fill during a dropped stream still shows, and the stream comes back', async () => {
    await at('14:30');
    stream.up = false;
    await stream.socket?.close();
    await fillLatest(standin, investor, '100', '20.10');
    await expect(shown(page, '200 of 400 shares filled')).toBeVisible();
    await expectCash('฿4,020.30', '฿4,005.30');
    const before = stream.greetings;
    stream.up = true;
    await expect.poll(() => stream.greetings).toBeGreaterThan(before);
  });

  await test.step('the rest expires at the close, and its cash returns', async () => {
    await at('17:00');
    await expectState(page, 'Partly filled, rest cancelled');
    await expectCash('฿0.00', '฿4,005.30');
    await expect(part(page, 'timeline')).toHaveText(
      /Queued.*Accepted.*100 shares at ฿19\.95.*Change accepted.*100 shares at ฿20\.10.*expired/,
    );
    expect(Number((await investor.cash())?.available)).toBe(5994.7);
    await expectCleanBooks(standin);
  });
});
