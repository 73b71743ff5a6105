import type { Page } from '@playwright/test';
import type { Language } from '@sft/messages';
import { test } from '../harness';
import { DESK } from '../harness/console';
import { appJourneys, consoleJourneys, desktopJourneys } from './journeys';
import { createStage } from './stage';

export interface Look {
  scheme: 'light' | 'dark';
  width: number;
  large?: boolean;
}

export interface Stop {
  page: Page;
  /** The journey and the state, such as `ticket-review`. */
  name: string;
  language: Language;
  product: 'app' | 'desktop' | 'console';
  wear(look: Look): Promise<void>;
}

const LOCALES = { th: 'th-TH', en: 'en-GB' };
const PRODUCTS = [
  { product: 'app', journeys: appJourneys, viewport: { width: 360, height: 740 } },
  { product: 'desktop', journeys: desktopJourneys, viewport: DESK },
  { product: 'console', journeys: consoleJourneys, viewport: DESK },
] as const;
const HEIGHTS: Record<number, number> = { 360: 740, 390: 844 };

/** Declares a test for each journey in each language, which calls `visit` at every state. */
export function tour(visit: (stop: Stop) => Promise<void>) {
  for (const language of ['th', 'en'] as const) {
    for (const { product, journeys, viewport } of PRODUCTS) {
      test.describe(language, () => {
        test.use({ locale: LOCALES[language], viewport });
        for (const [title, states] of Object.entries(journeys)) {
          test(title, async ({ page, standin }) => {
            test.slow();
            const stage = createStage(page, standin, language);
            async function wear({ scheme, width, large }: Look) {
              await page.emulateMedia({ colorScheme: scheme });
              await page.setViewportSize({ width, height: HEIGHTS[width] ?? DESK.height });
              await page.evaluate(
                (size) => (document.documentElement.style.fontSize = size),
                large ? '135%' : '',
              );
              await stage.settle();
            }
            for (const [state, reach] of Object.entries(states)) {
              await test.step(state, async () => {
                await reach(stage);
                await visit({ page, name: `${title}-${state}`, language, product, wear });
              });
            }
          });
        }
      });
    }
  }
}
