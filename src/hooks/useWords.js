import { create } from 'zustand';

import { i18next } from '../i18n';
import { makeFormats } from '../i18n/formats';
import { makeTerms } from '../i18n/terms';

const byLanguage = new Map();

function wordsFor(language) {
    if (!byLanguage.has(language)) {
        const t = i18next.getFixedT(language);
        byLanguage.set(language, { t, terms: makeTerms(t), format: makeFormats(t, language) });
    }
    return byLanguage.get(language);
}

/**
 * The player's language: `t` for our texts, `terms` for the game's, `format` for figures and times.
 * One store, since most components read it, and useTranslation copies i18next for each that mounts.
 */
export const useWords = create(() => wordsFor(i18next.language));
i18next.on('languageChanged', (language) => useWords.setState(wordsFor(language), true));
