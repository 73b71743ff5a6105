import type { Refusal } from '@sft/domain';
import { createInstance, type InitOptions } from 'i18next';
import * as areas from './areas';
import { refusal } from './refusals';
import type { Area, Language, Wording } from './wording';

const catalog = { ...areas, refusal };
type Catalog = typeof catalog;

export type MessageKey = {
  [Name in keyof Catalog]: `${Name}.${keyof Catalog[Name] & string}`;
}[keyof Catalog];
export type MessageParams = Record<string, string | number>;
/** `translate`, in a language already chosen. */
export type Translate = (key: MessageKey, params?: MessageParams) => string;
export type RefusalCode = keyof typeof refusal;

/** Every message in one language, by key. */
export function textsIn(language: Language): Record<string, string> {
  return Object.fromEntries(
    Object.entries<Area>(catalog).flatMap(([name, area]) =>
      Object.entries(area).map(([key, wording]) => [`${name}.${key}`, wording[language]]),
    ),
  );
}

const i18nOptions = {
  resources: { th: { translation: textsIn('th') }, en: { translation: textsIn('en') } },
  fallbackLng: 'th',
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  // Texts go to React or to JSON, which keep text as text; escaping here would show `S&amp;J`.
  interpolation: { escapeValue: false },
} satisfies InitOptions;

const translator = createInstance();
void translator.init(i18nOptions);

export function translate(language: Language, key: MessageKey, params?: MessageParams): string {
  return translator.t(key, { lng: language, replace: params });
}

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(refusal, code);

export function refusalText(
  language: Language,
  { code, params }: Pick<Refusal, 'code'> & Partial<Refusal>,
): string {
  return translate(language, `refusal.${isRefusalCode(code) ? code : 'invalid_field'}`, params);
}

/** For a text that is stored, and read later in either language. */
export const inBothLanguages = (word: (language: Language) => string): Wording => ({
  th: word('th'),
  en: word('en'),
});
