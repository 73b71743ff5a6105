import type { Page } from '@playwright/test';

/** Opens the app with this investor signed in. A reload keeps whatever the app has saved since. */
export async function openAs(page: Page, investor: { userId: string; token: string }, path = '/') {
  await page.goto('/api/health');
  await page.evaluate(
    ({ userId, token }) => {
      localStorage.clear();
      localStorage.setItem('session', JSON.stringify({ userId, token, refreshToken: 'none' }));
      localStorage.setItem('last-user', userId);
      localStorage.setItem('last-active', String(Date.now()));
    },
    { userId: investor.userId, token: investor.token },
  );
  await page.goto(path);
}
