export const LANGUAGES = ['cnr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
