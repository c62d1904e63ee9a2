import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGE_NAMES } from '../../core/accounts/preferences.js';
import { PROBLEMS } from '../../core/problems/index.js';
import { applyLanguage, i18next } from './index';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
    Object.entries(tree).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
    );

async function textsOf(language) {
    await applyLanguage(language);
    const { terms, ...own } = i18next.getResourceBundle(language, 'translation');
    return new Map(flatten(own));
}

const placeholdersOf = (text) => [...new Set(text.match(/{{[^}]*}}/g))].sort();

const sourceIn = (...folders) =>
    folders
        .flatMap((folder) =>
            readdirSync(folder, { recursive: true }).map((name) => join(folder, name)),
        )
        .filter((path) => path.endsWith('.js') && !/\.(test|samples)\.js$/.test(path))
        .map((path) => readFileSync(path, 'utf8'))
        .join('\n');

test.each(Object.keys(LANGUAGE_NAMES))(
    '%s has every text, with the same placeholders and its own plurals',
    async (language) => {
        const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
        const english = await textsOf('en');
        const expected = [...english].flatMap(([key, text]) => {
            if (!PLURAL.test(key)) return [[key, placeholdersOf(text)]];
            if (!key.endsWith('_other')) return [];
            return forms.map((form) => [key.replace(PLURAL, `_${form}`), placeholdersOf(text)]);
        });

        const actual = [...(await textsOf(language))].map(([key, text]) => [
            key,
            text.trim() && placeholdersOf(text),
        ]);
        expect(Object.fromEntries(actual)).toEqual(Object.fromEntries(expected));
    },
);

test('every key that the app names exists, and every key is named', async () => {
    const source = sourceIn('src');
    const keys = new Set([...(await textsOf('en')).keys()].map((key) => key.replace(PLURAL, '')));
    const named = Array.from(source.matchAll(/\bt\(\s*'([\w.]+)'/g), ([, key]) => key);
    expect(named.filter((key) => !keys.has(key))).toEqual([]);

    // A key may be completed while the app runs, as in `library.sorts.${sort}`.
    const families = Array.from(source.matchAll(/`(\w+\.[\w.]*)\${/g), ([, start]) => start);
    const isNamed = (key) =>
        source.includes(`'${key}'`) || families.some((start) => key.startsWith(start));
    expect([...keys].filter((key) => !isNamed(key))).toEqual([]);
});

test('every error code that is thrown has a text, and every text has a code that is used', () => {
    const source = sourceIn('core', 'server', 'src');
    const thrown = Array.from(
        source.matchAll(/new (?:RuleError\(|HttpProblem\(\s*\d+,)\s*'(\w+)'/g),
        ([, code]) => code,
    );
    expect(thrown.filter((code) => !PROBLEMS[code])).toEqual([]);
    expect(Object.keys(PROBLEMS).filter((code) => !source.includes(`'${code}'`))).toEqual([]);
});
