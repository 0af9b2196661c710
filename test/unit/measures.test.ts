import { bedNameForm, sideForm } from '@/services/forms/bed';
import { lengthText } from '@/services/forms/length';
import { parseNumber } from '@/services/measures/number';
import { LANGUAGES } from '@/services/model/settings';

import { formatFor } from '../support/format';
import { rectangle } from '../support/records';

const imperial = formatFor('en', 'imperial');

function typeSide(format, original, typed) {
  const { data, error } = sideForm(format, original).safeParse({
    length: { ...lengthText(format, original), ...typed },
  });
  return data?.length ?? error.issues[0].message;
}

test.each(LANGUAGES)('a length takes a comma or a point in %s', (language) => {
  for (const cm of ['120,5', '120.5', ' 120.5 ', '120,5 cm', '\u00a0120,50\t', '１２０．５']) {
    expect(typeSide(formatFor(language), 200, { cm })).toBe(120.5);
  }
});

test.each([
  ['.5', 0.5],
  ['5,', 5],
  ['+7', 7],
  ['−3', -3],
  ['0,125', 0.125],
  ['1 200', 1200],
  ['1\u202f200,5', 1200.5],
  ['1.200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['1,000,000', 1e6],
])('%j reads as %d', (text, value) => expect(parseNumber(text).value).toBe(value));

test.each([
  ['', 'empty'],
  ['1,000', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ...['abc', '.', '1e3', '1 2', '1.2.3', '1,00,0', '0x10', 'Infinity', '1½', '2²'].map((text) => [
    text,
    'notANumber',
  ]),
])('%j is refused as %s', (text, problem) => expect(parseNumber(text)).toEqual({ problem }));

test('a refused length names its cause', () => {
  expect(typeSide(formatFor(), 200, { cm: '1,000' })).toMatch(/thousands or decimals/);
  expect(typeSide(formatFor(), 200, { cm: '9' })).toBe('Enter a value from 10 cm to 2000 cm.');
  expect(typeSide(formatFor(), 200, { cm: '9'.repeat(100_000) })).toMatch(/from 10 cm/);
});

test('imperial lengths show to ⅛ in', () => {
  expect([200, 100, 243.84, 0.635, 30.4, 0].map(imperial.length)).toEqual([
    '6 ft 6¾ in',
    '3 ft 3⅜ in',
    '8 ft',
    '¼ in',
    '1 ft',
    '0 in',
  ]);
  expect(imperial.outline(rectangle(243.84, 121.92))).toBe('32.00 ft² · 8 ft × 4 ft');
  expect(formatFor('de').outline(rectangle(120.5, 100))).toBe('1,21 m² · 120,5 × 100 cm');
});

test('8 ft stays 8 ft when it is applied unchanged in the other units', () => {
  const typed = typeSide(imperial, 200, { feet: '8', inches: '', eighths: 0 });
  expect(typed).toBeCloseTo(243.84, 9);
  expect(typeSide(imperial, typeSide(formatFor(), typed, {}), {})).toBe(typed);
});

test('a 10 cm side applied unchanged in imperial is still 10 cm', () => {
  expect(typeSide(imperial, 10, {})).toBe(10);
  expect(typeSide(imperial, 50, lengthText(imperial, 10))).toBe(10);
});

test('a name is trimmed, and limited to 40 characters as people count them', () => {
  const parse = (name) => bedNameForm(formatFor()).safeParse({ name });
  expect(parse('  Herbs ').data).toEqual({ name: 'Herbs' });
  expect(parse('🍅'.repeat(40)).success).toBe(true);
  expect(parse('x'.repeat(41)).error.issues[0].message).toBe('Use at most 40 characters.');
  expect(parse('  ').error.issues[0].message).toBe('Enter a name.');
});
