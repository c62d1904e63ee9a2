// Hermes has no Intl.DisplayNames, so the server names languages for the app.

// Older LibreTranslate models have codes of their own.
const STANDARD_CODES = { pb: 'pt-BR', zt: 'zh-Hant' };

/** A language's name in `locale`, or else in the language itself. */
export function nameLanguage(code, locale) {
    const standard = STANDARD_CODES[code] ?? code;
    const names = new Intl.DisplayNames([locale ?? standard, 'en'], {
        type: 'language',
        languageDisplay: 'standard',
    });
    return names.of(standard);
}

const capitalised = (name, locale) =>
    name.replace(/^./u, (first) => first.toLocaleUpperCase(locale));

/** Languages as a picker lists them, in the alphabetical order of `locale`. */
export const describeLanguages = (codes, locale) =>
    codes
        .map((code) => ({
            code,
            name: capitalised(nameLanguage(code, locale), locale),
            ownName: nameLanguage(code),
        }))
        .sort((a, b) => a.name.localeCompare(b.name, locale));
