import '../lib/pluralRules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../core/accounts/preferences.js';
import { matchShellToLanguage } from '../lib/shell';
import * as english from './locales/en';

// English is the fallback, so it is always here. The rest load when chosen.
const LOADERS = {
    es: () => import('./locales/es'),
    pt: () => import('./locales/pt'),
    de: () => import('./locales/de'),
    fr: () => import('./locales/fr'),
    it: () => import('./locales/it'),
    ru: () => import('./locales/ru'),
    tr: () => import('./locales/tr'),
};

/** A language has a file for each area, and several add to `screens` and `errors`. */
function bundleOf({ parts }) {
    const bundle = {};
    for (const [section, texts] of parts.flatMap(Object.entries)) {
        bundle[section] = { ...bundle[section], ...texts };
    }
    return bundle;
}

const dateLocales = { en: english.dates };

i18next.use(initReactI18next).init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: bundleOf(english) } },
    // React never reads text as markup.
    interpolation: { escapeValue: false },
    initAsync: false,
    showSupportNotice: false,
});

// i18next's own makes a formatter for every new figure, which is slow, and keeps them all.
const numberFormats = {};
i18next.services.formatter.add('number', (value, language) =>
    (numberFormats[language] ??= new Intl.NumberFormat(language)).format(value),
);

const deviceLanguage = () =>
    getLocales()
        .map(({ languageCode }) => languageCode)
        .find((code) => code in LANGUAGE_NAMES) ?? 'en';

let wanted;

/** Switches to a language, or with 'system' to the first of the device's that we have. */
export async function applyLanguage(choice) {
    const language = choice === 'system' ? deviceLanguage() : choice;
    wanted = language;
    if (!dateLocales[language]) {
        const locale = await LOADERS[language]();
        i18next.addResourceBundle(language, 'translation', bundleOf(locale));
        dateLocales[language] = locale.dates;
    }
    // A later choice may have arrived while this one was downloading.
    if (language !== wanted) return;
    await i18next.changeLanguage(language);
    matchShellToLanguage(language);
}

export const dateLocaleOf = (language) => dateLocales[language];

export { i18next };
