const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** `systemCodes` are the device's language codes, most preferred first. */
export function resolveLanguage(setting: Language | 'system', systemCodes: (string | null)[]): Language {
  return setting === 'system' ? (systemCodes.find(isLanguage) ?? 'en') : setting;
}
