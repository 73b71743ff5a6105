import { button, expect, expectAccessible, openAs, shown, test } from '../harness';

test.use({ catalog: 'full' });

test('Explore reorders the watchlist, searches, filters and pages', async ({ page, standin }) => {
  const investor = await standin.newInvestor();
  for (const symbol of ['PTT', 'AAPL', 'BTC']) {
    await investor.api.addToWatchlist({ params: { instrumentId: standin.idOf(symbol) } });
  }
  await openAs(page, investor);
  await page.getByRole('tab', { name: 'Explore' }).click();
  await button(page, 'Edit').click();
  await button(page, 'Move BTC up').click();
  await button(page, 'Remove PTT').click();
  await expect
    .poll(async () =>
      (await investor.api.getWatchlist()).items.map((item) => item.instrument.symbol),
    )
    .toEqual(['BTC', 'AAPL']);
  await expectAccessible(page);

  const search = page.getByRole('searchbox');
  await search.fill('กสิกร');
  await expect(button(page, /KBANK/)).toBeVisible();
  await page.getByRole('tab', { name: 'Bonds' }).click();
  await search.fill('bitcoin');
  await button(page, 'Search every product').click();
  await expect(button(page, /Digital assets · Bitcoin/).first()).toBeVisible();
  await button(page, 'Clear the search').click();

  await page.getByRole('tab', { name: 'Funds', exact: true }).click();
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Tax-saving funds only' }).click();
  await expectAccessible(page);
  await button(page, 'Show results').click();
  const { total } = await investor.api.listInstruments({ query: { class: 'tax_fund' } });
  await expect(shown(page, `${total} results · Tax-saving`)).toBeVisible();

  await page.getByRole('tab', { name: 'Thai stocks' }).click();
  const { items } = await investor.api.listInstruments({ query: { class: 'th_stock', limit: 26 } });
  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 300);
    await expect(page.getByText(items[25].symbol, { exact: true }).first()).toBeVisible({
      timeout: 1000,
    });
  }).toPass({ timeout: 60_000 });
});
