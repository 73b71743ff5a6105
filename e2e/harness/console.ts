import type { Browser, Page } from '@playwright/test';
import { button, expect, loadServerKit, type Standin } from '.';

export const DESK = { width: 1440, height: 900 };

/** The console in a window of its own, with a new member of staff signed in. */
export async function openConsole(browser: Browser, standin: Standin): Promise<Page> {
  const { token, id, email, name } = await (await loadServerKit()).newReviewer(standin);
  const context = await browser.newContext({ viewport: DESK, locale: 'en-GB' });
  const desk = await context.newPage();
  await desk.goto(`${standin.url}/api/health`);
  await desk.evaluate(
    (session) =>
      sessionStorage.setItem('console-session', JSON.stringify({ state: { session }, version: 0 })),
    { token, member: { id, email, name } },
  );
  await desk.goto(`${standin.url}/staff/`);
  return desk;
}

/** Presses a button, then its twin in the question that follows. */
export async function pressAndConfirm(desk: Page, name: string) {
  await button(desk, name).click();
  await button(desk.getByRole('dialog'), name).click();
}

export async function openCase(desk: Page, applicant: string) {
  await desk.getByRole('link', { name: 'KYC Queue' }).click();
  await desk.reload();
  await desk.getByRole('link', { name: applicant }).click();
  await expect(desk.getByRole('heading', { name: applicant })).toBeVisible();
}

/** Approves the applicant's waiting case, or rejects it if there is a note. */
export async function decideCase(desk: Page, applicant: string, { note }: { note?: string } = {}) {
  await openCase(desk, applicant);
  const decision = note ? 'Reject' : 'Approve';
  await button(desk, decision).click();
  if (note) await desk.getByLabel('Note to the customer').fill(note);
  await button(desk.getByRole('dialog'), decision).click();
  await expect(desk.getByText(note ? 'Rejected by' : 'Approved by')).toBeVisible();
}

export interface Piece {
  kind: 'Article' | 'Theme';
  title: string;
  text: string;
  symbols?: string[];
}

/** Fills in a new piece, with the same words in both languages. */
export async function writePiece(desk: Page, { kind, title, text, symbols = [] }: Piece) {
  await desk.getByRole('link', { name: 'Content Editor' }).click();
  await button(desk, 'New').click();
  await desk.getByRole('radio', { name: kind }).check();
  for (const language of ['Thai', 'English']) {
    await desk.getByLabel(`${language} title`).fill(title);
    await desk.getByLabel(`${language} text`).fill(text);
  }
  for (const symbol of symbols) await linkInstrument(desk, symbol);
}

export async function linkInstrument(desk: Page, symbol: string) {
  await desk.getByRole('searchbox').fill(symbol);
  await desk.getByRole('list', { name: 'Matches' }).getByText(symbol, { exact: true }).click();
}

export async function publishPiece(desk: Page) {
  await pressAndConfirm(desk, 'Publish');
  await expect(desk.getByText('Investors can read it now')).toBeVisible();
}
