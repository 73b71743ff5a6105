import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type * as ServerKit from '@sft/cli/testing';
import type * as Simulator from '@sft/simulator';
import { tsImport } from 'tsx/esm/api';

export { expect };
export { openAs } from './session';

export type Standin = ServerKit.Standin;

let serverKit: Promise<typeof ServerKit> | undefined;

/** The server is loaded as the command loads it; Playwright's own loader cannot read its source. */
export const loadServerKit = () => (serverKit ??= tsImport('@sft/cli/testing', import.meta.url));

async function loadFullCatalog() {
  const simulator: typeof Simulator = await tsImport('@sft/simulator', import.meta.url);
  return simulator.sandboxCatalog();
}

/** Each test has a stand-in of its own, which serves the built app and console. */
export const test = base.extend<{ standin: Standin; catalog: 'small' | 'full' }>({
  catalog: ['small', { option: true }],
  standin: async ({ catalog }, provide) => {
    const { startStandin } = await loadServerKit();
    const listings = catalog === 'full' && { catalog: await loadFullCatalog() };
    const standin = await startStandin({ pages: true, ...listings });
    await provide(standin);
    await standin.close();
  },
  baseURL: ({ standin }, provide) => provide(standin.url),
  page: async ({ page }, provide) => {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Screens beneath the current one stay in the page, hidden. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });

/** Presses each digit on the keypad or PIN pad, the one in a sheet if there is one. */
export async function pressKeys(within: Page | Locator, digits: string) {
  for (const digit of digits) await button(within, digit).last().click();
}

export async function seriousViolations(page: Page) {
  // No page has frames, so axe can finish in place, which is much quicker.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html.slice(0, 300)) }));
}

export const expectAccessible = async (page: Page) =>
  expect(await seriousViolations(page)).toEqual([]);
