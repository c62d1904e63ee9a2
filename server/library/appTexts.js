// The app's own texts, for search and for shared pages, so that no word is typed twice.
import { readFileSync } from 'node:fs';

import { LANGUAGE_NAMES } from '../../core/accounts/preferences.js';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

/** One area's texts in one language, such as `layouts` or `terms`. It reads the file each time. */
export const readTexts = (language, area) =>
    JSON.parse(
        readFileSync(new URL(`../../src/i18n/locales/${language}/${area}.json`, import.meta.url)),
    );
