import type { Page } from '@playwright/test';
import { button, expect, openAs, test } from '../harness';

/** From now on, notes each value that a transform or an opacity takes in passing. */
async function watchMovement(page: Page) {
  const seen = await page.evaluateHandle(() => {
    const steps = new Map<Element, Set<string>>();
    const transitions: string[] = [];
    document.addEventListener('transitionrun', (event) => transitions.push(event.propertyName));
    new MutationObserver((changes) => {
      for (const { target } of changes) {
        if (!(target instanceof HTMLElement)) continue;
        const look = `${target.style.transform} ${target.style.opacity}`;
        steps.set(target, (steps.get(target) ?? new Set<string>()).add(look));
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return { steps, transitions };
  });
  return () =>
    seen.evaluate(({ steps, transitions }) => ({
      mostSteps: Math.max(0, ...[...steps.values()].map((looks) => looks.size)),
      transitions: transitions.length,
    }));
}

/** What is hidden, then shown, then hidden again has no more looks than these. */
const STEPS_WITHOUT_MOTION = 4;

async function useAnimatedParts(page: Page) {
  await button(page, 'Review buy').click();
  await button(page, 'Confirm buy').click();
  await expect(button(page.getByRole('dialog'), '0')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('111111');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await button(page, 'Open the menu').click();
  await page.route('**/api/insights*', () => undefined);
  await button(page, 'Insights').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
}

test('with reduced motion, no sheet, PIN pad, drawer or skeleton moves', async ({
  page,
  standin,
}) => {
  await openAs(page, await standin.newInvestor(), `/instruments/${standin.idOf('PTT')}/buy`);
  const movement = await watchMovement(page);
  await useAnimatedParts(page);
  const { mostSteps, transitions } = await movement();
  expect(mostSteps).toBeLessThanOrEqual(STEPS_WITHOUT_MOTION);
  expect(transitions).toBe(0);
});

test('without it, they do', async ({ page, standin }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openAs(page, await standin.newInvestor(), `/instruments/${standin.idOf('PTT')}/buy`);
  const movement = await watchMovement(page);
  await useAnimatedParts(page);
  await expect.poll(async () => (await movement()).mostSteps).toBeGreaterThan(STEPS_WITHOUT_MOTION);
  expect((await movement()).transitions).toBeGreaterThan(0);
});

test('a sheet keeps the keyboard, and Escape closes it alone and gives the focus back', async ({
  page,
  standin,
}) => {
  await openAs(page, await standin.newInvestor(), `/instruments/${standin.idOf('PTT')}/buy`);
  await button(page, 'Review buy').click();
  await expect(button(page, 'Confirm buy')).toBeEnabled();
  await button(page, 'Confirm buy').press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading')).toBeFocused();
  await expect(button(page, 'Confirm buy')).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(button(sheet, 'Close')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
  await expect(button(page, 'Confirm buy')).toBeFocused();
});
