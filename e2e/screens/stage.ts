import type { Page, Request } from '@playwright/test';
import { translate, type Language, type MessageKey, type MessageParams } from '@sft/messages';
import { expect, openAs, pressKeys, shown, type Standin } from '../harness';
import type { Investor } from '../harness/trading';

type Role = Parameters<Page['getByRole']>[0];
type Newcomer = Parameters<Standin['newInvestor']>[0];

/** A page and its server, driven by message keys so that one script serves both languages. */
export function createStage(page: Page, standin: Standin, language: Language) {
  const t = (key: MessageKey, params?: MessageParams) => translate(language, key, params);
  const control = (role: Role, key: MessageKey) =>
    page.getByRole(role, { name: t(key), exact: true }).last();
  const see = (key: MessageKey, params?: MessageParams) =>
    expect(shown(page, t(key, params)).last()).toBeVisible();

  const unanswered = new Set<Request>();
  let stalled = false;
  page.on('request', (request) => {
    if (request.url().includes('/api/') && !request.isNavigationRequest()) unanswered.add(request);
  });
  page.on('requestfinished', (request) => unanswered.delete(request));
  page.on('requestfailed', (request) => unanswered.delete(request));

  let signedIn: Pick<Investor, 'userId' | 'token'> | undefined;
  let investor: Investor | undefined;

  async function open(path: string) {
    // Calls that a page leaves behind are never reported as ended.
    await page.goto('/api/health');
    unanswered.clear();
    await (signedIn ? openAs(page, signedIn, path) : page.goto(path));
    await page.getByRole('button').first().waitFor();
  }

  return {
    page,
    standin,
    t,
    see,
    control,
    open,
    get investor() {
      if (!investor) throw new Error('Call newInvestor first');
      return investor;
    },
    async newInvestor(details?: Newcomer) {
      return (signedIn = investor = await standin.newInvestor({ ...details, language }));
    },
    signInAs: (user: typeof signedIn) => void (signedIn = user),
    openInstrument: (symbol: string, rest = '') =>
      open(`/instruments/${standin.idOf(symbol)}${rest}`),
    press: (key: MessageKey, role: Role = 'button') => control(role, key).click(),
    /** For a row, whose name goes on past its title. */
    pressRow: (text: string) => page.getByRole('button', { name: text }).last().click(),
    fill: (key: MessageKey, text: string) => control('textbox', key).fill(text),
    keys: (digits: string) => pressKeys(page, digits),
    async scrollToEnd() {
      await page.evaluate(() => {
        for (const element of document.querySelectorAll('div')) {
          if (/auto|scroll/.test(getComputedStyle(element).overflowY)) element.scrollTop = 1e6;
        }
      });
    },
    /** Leaves matching calls unanswered, and returns what then refuses them. */
    async stall(calls: RegExp) {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      const refusal = { status: 429, json: { code: 'rate_limited', message: '' } };
      let refuse = () => {};
      const refused = new Promise<void>((resolve) => (refuse = resolve));
      await page.route(calls, (route) => refused.then(() => route.fulfill(refusal)));
      stalled = true;
      return () => {
        stalled = false;
        refuse();
      };
    },
    /** Waits until the calls are answered and nothing moves. */
    async settle() {
      let before = '';
      await expect
        .poll(
          async () => {
            const now = await page.evaluate(describeLayout);
            const isStill = now === before && (stalled || unanswered.size === 0);
            before = now;
            return isStill;
          },
          { intervals: [30] },
        )
        .toBe(true);
    },
  };
}

async function describeLayout() {
  await document.fonts.ready;
  await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  const boxes = [...document.querySelectorAll('[dir], [role]:not([role=progressbar])')];
  return boxes
    .map((element) => element.getBoundingClientRect())
    .map(({ x, y, height }) => [x, y, height].map(Math.round))
    .join();
}

export type Stage = ReturnType<typeof createStage>;

/** States in the order that they are reached, each from the one before. */
export type Journey = Record<string, (stage: Stage) => Promise<unknown>>;
