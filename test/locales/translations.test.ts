import { getFailureAction } from '@/constants/failureActions';
import { LANGUAGES } from '@/constants/languages';
import { AppError, ERROR_CODES } from '@/core/errors';
import { cnr } from '@/locales/cnr';
import { en } from '@/locales/en';
import { formatError } from '@/locales/formatters';
import { createI18n } from '@/locales/i18n';

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text: string): string[] {
  return Array.from(text.matchAll(/{{(\w+)/g), ([, name]) => name!).sort();
}

const ENGLISH_TEXTS = new Map(flattenTexts(en));
const MONTENEGRIN_TEXTS = new Map(flattenTexts(cnr));

it('has the same keys in both languages, plus the Montenegrin plural form "few"', () => {
  const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
    key.endsWith('_one') ? [key, key.replace(/_one$/, '_few')] : [key],
  );

  expect([...MONTENEGRIN_TEXTS.keys()].sort()).toEqual(expectedKeys.sort());
});

it('has the same placeholders in both languages', () => {
  for (const [key, text] of MONTENEGRIN_TEXTS) {
    const englishText = ENGLISH_TEXTS.get(key.replace(/_few$/, '_other')) ?? '';
    expect([key, getPlaceholders(text)]).toEqual([key, getPlaceholders(englishText)]);
  }
});

describe.each(LANGUAGES)('in %s', (language) => {
  const i18n = createI18n(language);

  it.each(ERROR_CODES)('%s has a title, a message and an action', (code) => {
    const error = new AppError(code, 'Test error', { triesLeft: 2, minLength: 6 });

    const { title, message } = formatError(i18n, error);
    const action = i18n.t(`failure.actions.${getFailureAction(error)}`);

    expect([title, message, action].join(' ')).not.toMatch(/errors\.|failure\.|{{/);
  });
});
