import { RuleError } from './RuleError.js';
import { foldForSearch, readPasted } from './text.js';
import { DAY_SECONDS, HOUR_SECONDS } from './time.js';

export const DURATION_TEXT_LIMIT = 80;
export const DURATION_DAY_LIMIT = 1000;

// Unit words in the app's eight languages. A word means the same whatever language is set, so
// "s" is always seconds and "d" always days; Turkish hours and minutes are "sa" and "dk".
const UNITS = [
    [
        7 * DAY_SECONDS,
        'w wk wks week weeks woche wochen sem semana semanas semaine semaines settimana settimane hafta нед неделя недели недель',
    ],
    [
        DAY_SECONDS,
        'd day days t tg tag tage tagen día días j jour jours g gg giorno giorni gün д дн день дня дней',
    ],
    [
        HOUR_SECONDS,
        'h hr hrs hour hours st std stunde stunden hora horas heure heures o ora ore sa saat ч час часа часов',
    ],
    [
        60,
        'm mn min mins minute minutes minuten minuto minutos minuti dk dak dakika м мин минута минуты минут',
    ],
    [
        1,
        's sec secs second seconds sek sekunde sekunden seg segundo segundos seconde secondes secondo secondi sn saniye с сек секунда секунды секунд',
    ],
];

const SECONDS_BY_WORD = new Map(
    UNITS.flatMap(([seconds, words]) =>
        words.split(' ').map((word) => [foldForSearch(word), seconds]),
    ),
);

// What a last number with no unit means: "20" is hours, "1d 12" ends in hours, "1h30" in minutes.
const BARE_UNIT_AFTER = new Map([
    [Infinity, HOUR_SECONDS],
    [DAY_SECONDS, HOUR_SECONDS],
    [HOUR_SECONDS, 60],
    [60, 1],
]);

const PART = /(\d+(?:[.,]\d+)?|[.,]\d+) ?([a-zа-я]*)\.?[ ,;+]*(?:(?:and|und|y|et|e|ve|и) )?/gy;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function addUpParts(text, refuse) {
    const parts = [...text.matchAll(PART)];
    if (parts.map(([whole]) => whole).join('') !== text) throw refuse('durationInvalid');

    let total = 0;
    let lastUnit = Infinity;
    for (const [index, [, amount, word]] of parts.entries()) {
        if (MAYBE_THOUSANDS.test(amount)) throw refuse('durationAmbiguous', { amount });
        const mayBeBare = word === '' && index === parts.length - 1;
        const unit = mayBeBare ? BARE_UNIT_AFTER.get(lastUnit) : SECONDS_BY_WORD.get(word);
        if (!unit || unit >= lastUnit) throw refuse('durationInvalid');
        lastUnit = unit;
        total += Number(amount.replace(',', '.')) * unit;
    }
    return total;
}

/** The seconds in a typed duration, such as "10h", "1d 12h", "1,5 h" or "20" (hours). */
export function readDuration(text) {
    const refuse = (code, details) => new RuleError(code, { ...details, field: 'duration' });
    const typed = readPasted(text, DURATION_TEXT_LIMIT);
    if (typed === '') throw refuse('durationMissing');
    // Folding for search would turn a minus sign or a range's dash into a space.
    if (typed.includes('-')) throw refuse('durationInvalid');

    const folded = foldForSearch(typed).replace(CLOCK, (_, h, m, s = 0) => `${h}h${m}m${s}s`);
    if (folded === '') throw refuse('durationInvalid');
    const seconds = Math.round(addUpParts(folded, refuse));
    if (seconds > DURATION_DAY_LIMIT * DAY_SECONDS)
        throw refuse('durationTooLong', { days: DURATION_DAY_LIMIT });
    return seconds;
}
