import { expect, seriousViolations } from '../harness';
import { findFlaws } from './flaws';
import { tour } from './tour';

// Thai is checked in the light palette and English in the dark, so each state meets both.
tour(async ({ page, name, language, product, wear }) => {
  const scheme = language === 'th' ? 'light' : 'dark';
  const width = product === 'app' ? 360 : 1024;

  await wear({ scheme, width, large: true });
  expect.soft(await findFlaws(page, language), `${name}, with large text`).toEqual([]);

  await wear({ scheme, width });
  expect.soft(await findFlaws(page, language), name).toEqual([]);
  expect.soft(await seriousViolations(page), `${name}, by axe`).toEqual([]);
});
