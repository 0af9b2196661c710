import { TRANSLATIONS } from '@/services/i18n/createI18n';
import { firstRunSettings, resolveLanguage } from '@/services/i18n/locale';

import { formatFor } from '../support/format';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholders = (language) =>
  Object.fromEntries(
    flatten(TRANSLATIONS[language]).map(([key, text]) => [
      key,
      text ? (text.match(/{{.*?}}/g) ?? []).sort() : 'empty',
    ]),
  );

test.each(['de', 'es', 'fr'])('%s has the keys and placeholders of English', (language) => {
  expect(placeholders(language)).toEqual(placeholders('en'));
});

test.each(['<b>{{x}} $t(a)</b>', '$t(common.save)', "$& $' l'été", '{{name}}'])(
  '%j stays text in a message',
  (name) => {
    expect(formatFor().t('common.deleteNamed', { name })).toBe(`Delete “${name}”?`);
  },
);

test('a name that looks like another placeholder of its message stays text', () => {
  expect(formatFor().t('plan.position.text', { left: '{{top}}', top: '5 cm' })).toBe(
    '{{top}} from the left, 5 cm from the top',
  );
});

test.each([
  ['es', '1.000.000 plantas'],
  ['fr', '1\u202f000\u202f000 plants'],
])('a round million has a plural in %s', (language, text) => {
  expect(formatFor(language).t('common.plants', { count: 1e6 })).toBe(text);
});

test.each([
  ['US', 'us', 'imperial', 'N'],
  ['US', null, 'imperial', 'N'],
  ['US', 'metric', 'metric', 'N'],
  ['GB', 'uk', 'metric', 'N'],
  ['NZ', null, 'metric', 'S'],
])(
  'a device in %s that measures in %s starts %s, in hemisphere %s',
  (regionCode, measurementSystem, units, hemisphere) => {
    expect(firstRunSettings([{ regionCode, measurementSystem }])).toMatchObject({ units, hemisphere });
  },
);

test('the language is the first of the device that the app speaks, or else English', () => {
  const locales = (...codes) => codes.map((languageCode) => ({ languageCode }));
  expect(resolveLanguage('system', locales('ca', 'es', 'en'))).toBe('es');
  expect(resolveLanguage('system', locales('ja'))).toBe('en');
  expect(resolveLanguage('fr', locales('de'))).toBe('fr');
});
