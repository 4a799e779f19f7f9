import { formatDate, formatFileSummary, formatRecentDate } from '@/locales/formatters';
import type * as I18nModule from '@/locales/i18n';
import { createI18n } from '@/locales/i18n';

const DATE = new Date(2027, 0, 10, 14, 32);

it('writes a Montenegrin date with its full stops', () => {
  expect(formatDate(createI18n('cnr'), DATE)).toBe('10. januar 2027.');
});

it('gives the signing time with its offset', () => {
  expect(formatDate(createI18n('en'), DATE, 'signingTime')).toMatch(
    /^10 Jan 2027, 14:32:00 [+-]\d\d:\d\d$/,
  );
});

it.each([
  [new Date(2027, 0, 10, 23), 'Today, 14:32'],
  [new Date(2027, 0, 11, 1), '10 Jan 2027'],
])('shows a recent date, seen on %s, as "%s"', (currentDate, expected) => {
  expect(formatRecentDate(createI18n('en'), DATE, currentDate)).toBe(expected);
});

it('writes a Montenegrin size with a decimal comma', () => {
  const summary = formatFileSummary(createI18n('cnr'), {
    pageCount: 4,
    outputSize: 1.5 * 1024 * 1024,
  });

  expect(summary).toBe('4 stranice • 1,5 MB');
});

it('keeps template syntax in a file name as text', () => {
  const fileName = '$t(common.delete) {{max}} <b>.pdf';

  expect(createI18n('en').t('batch.remove', { fileName })).toBe(`Remove ${fileName}`);
});

describe('without Intl.PluralRules, as in Hermes', () => {
  const { PluralRules } = Intl;
  afterAll(() => Object.assign(Intl, { PluralRules }));

  it.each([
    [1, 'Preostao je 1 pokušaj'],
    [2, 'Preostala su 2 pokušaja'],
    [5, 'Preostalo je 5 pokušaja'],
    [12, 'Preostalo je 12 pokušaja'],
    [21, 'Preostao je 21 pokušaj'],
  ])('chooses the Montenegrin plural of %i', (count, expected) => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.resetModules();

    const i18n = jest.requireActual<typeof I18nModule>('@/locales/i18n').createI18n('cnr');

    expect(i18n.t('common.triesLeft', { count })).toBe(expected);
  });
});
