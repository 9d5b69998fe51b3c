import type { Locale } from '@/domain/identity';
import { createI18n } from '@/services/i18n/createI18n';
import { Formatter } from '@/services/i18n/formatter';

const i18n = createI18n();
const createFormatter = (language: Locale) =>
  new Formatter(language, language, '.', i18n.getFixedT(language));

it.each([
  ['en', 'USD', '$1,234.50'],
  ['de', 'EUR', '1.234,50\u00a0€'],
  ['sv', 'SEK', '1\u00a0234,50\u00a0kr'],
] as const)('formats money in %s', (language, currencyCode, expected) => {
  expect(createFormatter(language).formatValue({ type: 'currency', currencyCode }, 1234.5)).toBe(
    expected
  );
});

it.each([
  ['en', 'May 21, 2027'],
  ['de', '21. Mai 2027'],
  ['ja', '2027年5月21日'],
] as const)('formats a date in %s', (language, expected) => {
  expect(createFormatter(language).formatValue({ type: 'date' }, '2027-05-21')).toBe(expected);
});

it.each([
  ['2027-01-09T12:00:30', 'now'],
  ['2027-01-09T11:56', '4 min'],
  ['2027-01-09T09:30', '2 h'],
  ['2027-01-08T23:00', 'Yesterday'],
  ['2027-01-07T10:00', 'Thu'],
  ['2026-12-24T10:00', 'Dec 24, 2026'],
])('shows the age of %s as %j', (time, expected) => {
  expect(createFormatter('en').formatAge(time, new Date('2027-01-09T12:00'))).toBe(expected);
});

it.each([
  ['Tickets', 'No tickets yet.'],
  ['RMA cases', 'No RMA cases yet.'],
  ['$t(common.yes) {{label}}', 'No $t(common.yes) {{label}} yet.'],
])('puts the label %j in a sentence', (label, expected) => {
  expect(i18n.t('list.emptyTitle', { label })).toBe(expected);
});
