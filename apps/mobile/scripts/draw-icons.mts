// Draws the files in assets/ from the logo: npx tsx apps/mobile/scripts/draw-icons.mts
import { chromium } from '@playwright/test';
import { palettes } from '@sft/tokens';
import { fileURLToPath } from 'node:url';
import { launchOptions } from '../../../e2e/harness/chromium';
import { SEEDLING_PATH } from '../src/shell/logo-path';

const { brand, page: white } = palettes.light;
const seedling = (scale: number) =>
  `<path d="${SEEDLING_PATH}" fill="${white}" transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>`;
const ground = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${brand}"/>`;

const pictures = {
  icon: { size: 1024, shapes: ground(0) + seedling(1) },
  // Android crops an adaptive icon to its middle two thirds.
  mark: { size: 1024, shapes: seedling(0.66) },
  splash: { size: 512, shapes: ground(28) + seedling(1) },
  notification: { size: 96, shapes: seedling(1.4) },
};

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
for (const [name, { size, shapes }] of Object.entries(pictures)) {
  await page.setContent(
    `<svg width="${size}" height="${size}" viewBox="0 0 100 100">${shapes}</svg>`,
  );
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.locator('svg').screenshot({ path, omitBackground: true });
}
await browser.close();
