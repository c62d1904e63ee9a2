// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { matchShellToLanguage } from '../lib/shell';
import english from './locales/en';

// English is the fallback, so it is always here. The rest load when chosen.
const LOADERS = {};

const dateLocales = { en: english.dates };

i18next.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english.texts } },
    // React never reads text as markup.
    interpolation: { escapeValue: false },
    initAsync: false,
    showSupportNotice: false,
});

const deviceLanguage = () =>
    getLocales()
        .map(({ languageCode }) => languageCode)
        .find((code) => code === 'en' || code in LOADERS) ?? 'en';

/** Switches to a language, or with 'system' to the first of the device's that we have. */
export async function applyLanguage(choice) {
    const language = choice === 'system' ? deviceLanguage() : choice;
    if (!dateLocales[language]) {
        const { dates, texts } = (await LOADERS[language]()).default;
        i18next.addResourceBundle(language, 'translation', texts);
        dateLocales[language] = dates;
    }
    await i18next.changeLanguage(language);
    matchShellToLanguage(language);
}

export const dateLocaleOf = (language) => dateLocales[language];

export { i18next };
