import { createLanguage } from './language';

test('formats a Gregorian date in a region with another default calendar', () => {
  const { formatter } = createLanguage('en', 'TH');

  expect(formatter.formatDateAs('2027-01-15', 'monthWithYear')).toBe('January 2027');
});

test('accepts a numeric region', () => {
  const { formatter } = createLanguage('es', '419');

  expect(formatter.formatNumber(1.5)).toBe('1.5');
});

test.each([
  [2, 'two'],
  [3, 'few'],
  [11, 'many'],
])('selects the Arabic plural category of %d', (count, expected) => {
  const { languageTag } = createLanguage('ar', 'US');

  expect(new Intl.PluralRules(languageTag).select(count)).toBe(expected);
});
