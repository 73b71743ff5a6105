import { button, expect, expectAccessible, shown, test } from '../harness';
import { moveCash } from '../harness/cash';
import { decideCase, openConsole } from '../harness/console';
import { addPhotosFromGallery, field, fillDetails, signInByCode } from '../harness/registration';
import { enterPin, expectCleanBooks, expectState, part } from '../harness/trading';

const PHONE = '081-234-5678';
const APPLICANT = 'Test Applicant';

// Scripts play only the market and the clock. All else is done by the investor or the reviewer.
test('an investor registers, is rejected, is approved, trades, withdraws and leaves', async ({
  page,
  context,
  browser,
  standin,
}) => {
  test.slow();
  const next = () => button(page, 'Continue').click();
  const desk = await openConsole(browser, standin);

  async function trade(side: 'Buy' | 'Sell', noun: 'buy' | 'sale') {
    await page.goto(`/instruments/${standin.idOf('PTT')}`);
    await expect(part(page, 'price')).toHaveText('฿20.00');
    await button(page, side).click();
    await button(page, `Review ${noun}`).click();
    await button(page, `Confirm ${noun}`).click();
    if (side === 'Buy') await button(page, 'I have read and accept the risks').click();
    await enterPin(page);
    await expectState(page, 'Open');
    const orderId = new URL(page.url()).pathname.split('/').at(-1)!;
    await standin.sandbox.sendFill({
      body: { orderId, quantity: '100', price: '20', fillId: side },
    });
    await expectState(page, 'Filled');
  }

  await test.step('registers', async () => {
    await page.goto('/');
    await signInByCode(page, standin, PHONE);
    await fillDetails(page);
    await next();
    await addPhotosFromGallery(page);
    await next();
    for (let question = 1; question <= 10; question++) {
      await expect(shown(page, `Question ${question} of 10`)).toBeVisible();
      await page.getByRole('radio').last().click();
      await next();
    }
    await button(page, 'Choose your bank').click();
    await page.getByRole('radio', { name: 'Kasikornbank' }).click();
    await field(page, 'Account number').fill('123-4-56789-0');
    await next();
    await enterPin(page);
    await enterPin(page);
    await button(page, 'Submit application').click();
    await expect(shown(page, 'We are checking your details')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('is rejected, retakes the photo with the camera, and is approved', async () => {
    const note = 'The <b>card</b> is blurred';
    await decideCase(desk, APPLICANT, { note });
    await expect(shown(page, note)).toBeVisible();
    await button(page, 'Correct my application').click();
    await button(page, 'Edit').nth(1).click();
    await context.grantPermissions(['camera']);
    await button(page.getByTestId('photo-idCard'), 'Retake').click();
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    const uploaded = page.waitForResponse(
      (reply) => reply.request().method() === 'PUT' && reply.url().endsWith('/idCard'),
    );
    await button(page, 'Capture').click();
    expect((await uploaded).status()).toBe(200);
    await next();
    await button(page, 'Submit application').click();
    await expect(shown(page, 'We are checking your details')).toBeVisible();

    await decideCase(desk, APPLICANT);
    await expect(shown(page, 'Your account is open')).toBeVisible();
    await desk.context().close();
  });

  await test.step('deposits, buys and sells', async () => {
    await page.goto('/cash');
    await moveCash(page, 'Deposit', '5000');
    await trade('Buy', 'buy');
    await trade('Sell', 'sale');
    await page.goto('/');
    await expect(part(page, 'portfolio-total')).toHaveText('฿4,999.70');
  });

  await test.step('withdraws once the sale has settled', async () => {
    await standin.sandbox.moveClock({ body: { now: '2027-01-08T10:30:00+07:00' } });
    await signInByCode(page, standin, PHONE);
    await expect(part(page, 'portfolio-total')).toHaveText('฿4,999.70');
    await page.goto('/profile/delete');
    await button(page, /Withdraw your cash/).click();
    await moveCash(page, 'Withdraw', 'All');
  });

  await test.step('deletes the account', async () => {
    await button(page, 'Back').click();
    await button(page, 'Delete my account').click();
    await button(page, 'Yes, delete it').click();
    await enterPin(page);
    await expect(field(page, 'Mobile number or e-mail')).toBeVisible();

    await standin.sandbox.moveClock({ body: { now: '2027-01-08T10:31:00+07:00' } });
    await signInByCode(page, standin, PHONE);
    await expect(field(page, 'First name')).toBeEmpty();
    await expectCleanBooks(standin);
  });
});
