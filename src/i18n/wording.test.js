import { LANGUAGE_NAMES } from '../../core/accounts/preferences.js';
import { readDuration } from '../../core/durations.js';
import { readRoster } from '../../core/medals/roster.js';
import { DAY_SECONDS, HOUR_SECONDS } from '../../core/time.js';
import { describeError } from './describeError';
import { makeFormats } from './formats';
import { applyLanguage, i18next } from './index';
import { makeTerms } from './terms';

const { t } = i18next;
const durationsIn = (text) => text.match(/\d+\p{L}+(?: \d+\p{L}+)?/gu).map(readDuration);
const hours = (...counts) => counts.map((count) => count * HOUR_SECONDS);
const quotedIn = (text) => /[“„«]\s?(.*?)\s?[”“»]/.exec(text)[1];

describe.each(Object.keys(LANGUAGE_NAMES))('in %s', (language) => {
    beforeAll(() => applyLanguage(language));

    test('the times that hints suggest are read as they are meant', () => {
        expect(durationsIn(t('upgrades.list.timeExample'))).toEqual(hours(10, 36));
        expect(durationsIn(t('upgrades.list.timeHint'))).toEqual(hours(10, 8, 6));
        expect(durationsIn(t('potions.remainingHint'))).toEqual(hours(20, 53));
        expect(durationsIn(t('errors.durationMissing'))).toEqual(hours(10, 36));
        expect(durationsIn(t('errors.durationInvalid'))).toEqual(hours(10, 36, 0.75));
    });

    test('a time that the app shows can be typed back in', () => {
        const { duration } = makeFormats(t, language);
        for (const seconds of [45 * 60, 5.5 * HOUR_SECONDS, 3 * DAY_SECONDS + 4 * HOUR_SECONDS]) {
            expect(readDuration(duration(seconds))).toBe(seconds);
        }
    });

    test('the roster header that an error suggests is understood', () => {
        const header = quotedIn(
            describeError({ code: 'rosterStarsUnclear', details: { line: 1 } }),
        );
        expect(readRoster(`${header}\nAda, 12, 7`)).toEqual([{ name: 'Ada', stars: 12 }]);
    });

    test("the way to the export is given in the game's own words", () => {
        const way = ['settings', 'moreSettings', 'dataExport'].map(makeTerms(t).word).join(' > ');
        expect(t('errors.exportMissing')).toContain(way);
        expect(t('errors.exportDamaged')).toContain(way);
    });
});

test('numbers, dates and plurals are local', async () => {
    const noon = new Date(2027, 0, 6, 12);
    await applyLanguage('de');
    const german = makeFormats(t, 'de');
    expect([german.number(27260), german.dayMonth(noon)]).toEqual(['27.260', '6. Jan.']);

    await applyLanguage('ru');
    expect([1, 3, 5, 21].map((count) => t('plans.medals', { count }))).toEqual([
        '1 медаль',
        '3 медали',
        '5 медалей',
        '21 медаль',
    ]);
});

test('a unit with no official name in the language keeps its English one', async () => {
    await applyLanguage('de');
    const { item } = makeTerms(t);
    expect([item(4000011), item(4000195)]).toEqual(['Schweinereiter', 'Barch Squad']);
});

test("a user's text is never read as a placeholder", async () => {
    await applyLanguage('fr');
    const title = '$t(common.all) {{limit}}';
    expect(describeError({ code: 'layoutDuplicate', details: { title } })).toContain(title);
});
