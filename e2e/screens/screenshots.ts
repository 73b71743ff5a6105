import { fileURLToPath } from 'node:url';
import { tour, type Look, type Stop } from './tour';

const FOLDER = fileURLToPath(new URL('../../screenshots', import.meta.url));

const WIDE: Look[] = [
  { scheme: 'light', width: 1024, large: true },
  { scheme: 'dark', width: 1440 },
  { scheme: 'light', width: 1440 },
];

const LOOKS: Record<Stop['product'], Look[]> = {
  app: [
    { scheme: 'light', width: 360, large: true },
    { scheme: 'light', width: 360 },
    { scheme: 'dark', width: 360 },
    { scheme: 'dark', width: 390 },
    { scheme: 'light', width: 390 },
  ],
  desktop: WIDE,
  console: WIDE,
};

tour(async ({ page, name, language, product, wear }) => {
  for (const look of LOOKS[product]) {
    await wear(look);
    const folder = `${language}-${look.scheme}-${look.width}${look.large ? '-large' : ''}`;
    await page.screenshot({ path: `${FOLDER}/${folder}/${name}.png` });
  }
});
