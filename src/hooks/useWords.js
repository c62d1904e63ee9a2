import { useTranslation } from 'react-i18next';

import { makeFormats } from '../i18n/formats';
import { makeTerms } from '../i18n/terms';

const byLanguage = new Map();

function wordsFor(i18n, language) {
    if (!byLanguage.has(language)) {
        const t = i18n.getFixedT(language);
        byLanguage.set(language, { t, terms: makeTerms(t), format: makeFormats(t, language) });
    }
    return byLanguage.get(language);
}

/** The player's language: `t` for our texts, `terms` for the game's, `format` for figures and times. */
export function useWords() {
    const { i18n } = useTranslation();
    return wordsFor(i18n, i18n.language);
}
