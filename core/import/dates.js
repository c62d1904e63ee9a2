// A file's dates, as days such as 2026-04-26.
import { LANGUAGE_NAMES } from '../accounts/preferences.js';
import { foldForSearch } from '../text.js';
import { DAY_MS, utcDay } from '../time.js';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'];

// The year that the game came out.
const FIRST_DAY = '2012-01-01';
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

const TIME_OF_DAY = /(?:[T\s,]|at\s)+\d{1,2}:\d\d.*$/i;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d\d?)[-/. ]+(\d\d?)\.?$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(\d{4}|\d\d)$/;

let monthNames;
/** For each month, its names in the app's languages. */
function namesOfMonths() {
    const formats = Object.keys(LANGUAGE_NAMES).map(
        (language) =>
            new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' }),
    );
    return Array.from({ length: 12 }, (_, month) =>
        formats.map((format) => {
            const parts = format.formatToParts(Date.UTC(2000, month, 1));
            return foldForSearch(parts.find(({ type }) => type === 'month').value);
        }),
    );
}

/** The month, from 1, that a name or its abbreviation stands for; 0 if none does or several do. */
function monthNamed(word) {
    monthNames ??= namesOfMonths();
    const fits = (names) => names.some((name) => name.startsWith(word));
    const first = monthNames.findIndex(fits);
    return first === monthNames.findLastIndex(fits) ? first + 1 : 0;
}

function dayOf(year, month, day) {
    const fullYear = Number(year.length === 2 ? `20${year}` : year);
    const date = new Date(Date.UTC(fullYear, month - 1, day));
    const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
    return exists ? utcDay(date) : undefined;
}

/** Such as "26 Apr 2026", "April 26th, 2026" or "Tue, 28. März 26". */
function readWithMonthName(text) {
    const words = foldForSearch(text).match(/\p{L}{3,}/gu) ?? [];
    // The last, since a weekday comes first and some look like a month.
    const month = words.map(monthNamed).findLast(Boolean);
    const numbers = text.match(/\d+/g) ?? [];
    if (!month || numbers.length !== 2) return undefined;
    const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
    return dayOf(year, month, day);
}

/** A spreadsheet's count of days, or Unix time in seconds or milliseconds. */
function readCount(text) {
    if (/^\d{5}([.,]\d+)?$/.test(text))
        return utcDay(SPREADSHEET_DAY_ZERO + parseInt(text) * DAY_MS);
    if (/^\d{10}(\.\d+)?$/.test(text)) return utcDay(Number(text) * 1000);
    return /^\d{13}$/.test(text) ? utcDay(Number(text)) : undefined;
}

/** The day that a cell names in each of the `DATE_ORDERS`. Only 01/02/2026 and its like differ. */
function readingsOf(cell) {
    const text = cell.slice(0, 60).replace(/^'/, '').replace(TIME_OF_DAY, '');
    const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
    if (year)
        return { dayFirst: dayOf(year, second, first), monthFirst: dayOf(year, first, second) };

    const parts = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean);
    const day = parts ? dayOf(...parts) : (readCount(text) ?? readWithMonthName(text));
    return { dayFirst: day, monthFirst: day };
}

/**
 * Reads a column of dates. Gives a Map from each cell to `{day}`, `{isAmbiguous: true}`, or `{}` for
 * what is no date up to `today`. Without an `order`, a date such as 25/02/2026 settles the others'.
 */
export function readDates(cells, { order, today }) {
    const readings = [...new Set(cells)].map((cell) => [cell, readingsOf(cell)]);
    const shown = DATE_ORDERS.filter((candidate) =>
        readings.some(([, days]) => days[candidate] && !(days.dayFirst && days.monthFirst)),
    );
    const settled = order ?? (shown.length === 1 ? shown[0] : undefined);
    // A day ahead, since the file's author may live east of the server.
    const lastDay = today && utcDay(Date.parse(today) + DAY_MS);

    function decide(days) {
        const { dayFirst, monthFirst } = days;
        if (!settled && dayFirst && monthFirst && dayFirst !== monthFirst)
            return { isAmbiguous: true };
        const day = days[settled] ?? dayFirst ?? monthFirst;
        return day >= FIRST_DAY && !(day > lastDay) ? { day } : {};
    }
    return new Map(readings.map(([cell, days]) => [cell, decide(days)]));
}
