import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import type { Translation } from './translation';
import type { Language } from '../model/settings';

export const TRANSLATIONS: Record<Language, Translation> = { en, de, es, fr };

/** Spanish and French have a third plural, for round millions. It reads like the ordinary one here. */
function withManyPlurals(texts: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([key, value]): [string, unknown][] =>
      typeof value === 'string'
        ? [
            [key, value],
            [key.replace(/_other$/, '_many'), value],
          ]
        : [[key, withManyPlurals(value)]],
    ),
  );
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, texts]) => [code, { translation: withManyPlurals(texts) }]),
    ),
    initAsync: false,
    // React already keeps text as text; escaping here would show apostrophes as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
