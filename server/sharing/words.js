// The texts of a shared page, in its reader's language.
import { LANGUAGES, readTexts } from '../library/appTexts.js';

const FIRST_DISTRICT_ID = 70000000;

/** Browsers and link previews name their languages with the most wanted first. */
export const languageOf = ({ headers }) =>
    (headers['accept-language'] ?? '')
        .split(',')
        .map((tag) => tag.trim().split(/[-;]/)[0].toLowerCase())
        .find((language) => LANGUAGES.includes(language)) ?? 'en';

function readWords(language) {
    const [own, english] = [readTexts(language, 'terms'), readTexts('en', 'terms')];
    const term = (group, key) => own[group][key] ?? english[group][key];
    const hallTerms = { main: 'townHall', second: 'builderHall' };
    return {
        language,
        ...readTexts(language, 'layouts'),
        armies: readTexts(language, 'armies').armies,
        unofficial: readTexts(language, 'settings').settings.unofficial,
        term,
        level: (village, level) =>
            village === 'capital'
                ? term('districts', FIRST_DISTRICT_ID + level)
                : `${term('words', hallTerms[village])} ${level}`,
    };
}

const byLanguage = new Map();

export function wordsIn(language) {
    if (!byLanguage.has(language)) byLanguage.set(language, readWords(language));
    return byLanguage.get(language);
}
