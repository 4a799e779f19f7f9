import type { Language } from '@/constants/languages';

import { test as simulatorTest } from './fixtures';
import { createUser, type User } from './user';

const PHONE_LOCALES: Record<Language, string> = { cnr: 'sr-Latn-ME', en: 'en-GB' };

export const test = simulatorTest.extend<{ language: Language; user: User }>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(PHONE_LOCALES[language]),
  user: ({ app, simulator, language }, provide) => provide(createUser(app, simulator, language)),
});
