import type { Page } from '@playwright/test';
import { textsIn, type Language } from '@sft/messages';

/** Runs in the page. What lies beneath a sheet or another screen is left out. */
function measure() {
  const TARGET = 43.5;
  const CONTROLS =
    'a[href], button, input, textarea, select, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const flaws: string[] = [];
  const texts: string[] = [];
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [inert], .sr-only');

  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
    const label = control.getAttribute('aria-label');
    if (label) texts.push(label);
    // A link within a sentence is as high as its line.
    if (getComputedStyle(control).display === 'inline') continue;
    const { width, height } = (control.closest('label') ?? control).getBoundingClientRect();
    if (Math.min(width, height) < TARGET) {
      flaws.push(`target of ${width}×${height}: ${label ?? control.textContent}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [text, parent] = [node.textContent?.trim(), node.parentElement];
    if (!text || !parent || !isShown(parent) || parent.closest('textarea, svg')) continue;
    texts.push(text);
    // Word by word, since the space that ends a line hangs outside its box.
    const words = [...(node.textContent ?? '').matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return [...range.getClientRects()];
    });
    const left = Math.min(...words.flat().map((piece) => piece.left));
    const right = Math.max(...words.flat().map((piece) => piece.right));
    const isFigure = /mono/i.test(getComputedStyle(parent).fontFamily);
    if (isFigure && words.some((pieces) => pieces.length > 1)) {
      flaws.push(`figure breaks across lines: ${text}`);
    }

    for (let box: Element | null = parent; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      const scrollsSideways = style.overflowX === 'auto' && style.overflowY === 'hidden';
      if (scrollsSideways || (style.textOverflow === 'ellipsis' && !isFigure)) break;
      if (['inline', 'contents'].includes(style.display)) continue;
      const edges = box.getBoundingClientRect();
      if (left < edges.left - 1.5 || right > edges.right + 1.5) {
        flaws.push(`overflows sideways: ${text}`);
        break;
      }
      if (style.position === 'fixed') break;
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) flaws.push('the page scrolls sideways');
  return { flaws, texts };
}

const [th, en] = [textsIn('th'), textsIn('en')];
const AREAS = new Set(Object.keys(en).map((key) => key.split('.')[0]));
const RAW = new RegExp(
  `\\b(${[...AREAS].join('|')})\\.[a-z]|\\b[a-z]+_[a-z_]+\\b|{{|\\b(undefined|null|NaN)\\b|\\[object`,
);
const THAI_WORDINGS = new Set(Object.values(th));
const ENGLISH_ONLY = new Set(Object.values(en).filter((t) => !THAI_WORDINGS.has(t)));
// The console lists this person by name, which is the same in every language.
ENGLISH_ONLY.delete('Demo applicant');
const THAI_MONTH_WITH_WESTERN_YEAR = /[ก-ฮ]\. 20\d\d\b/;

function wordingFlaw(text: string, language: Language) {
  if (RAW.test(text)) return `raw key or code: ${text}`;
  if (language === 'en') return undefined;
  if (ENGLISH_ONLY.has(text)) return `not translated: ${text}`;
  return THAI_MONTH_WITH_WESTERN_YEAR.test(text) ? `not a Buddhist year: ${text}` : undefined;
}

/** Small targets, text that overflows, and words that were not meant for people. */
export async function findFlaws(page: Page, language: Language): Promise<string[]> {
  const { flaws, texts } = await page.evaluate(measure);
  return [...new Set([...flaws, ...texts.flatMap((text) => wordingFlaw(text, language) ?? [])])];
}
