export const LANGUAGES = ['ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of the codes that the app speaks, or else Russian. */
export function chooseLanguage(...codes: (string | null | undefined)[]): Language {
  const spoken = codes.flatMap(code => LANGUAGES.filter(language => language === code));
  return spoken[0] ?? 'ru';
}
