// Numbers, dates and lengths of time, as one language writes them.
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

import { dateLocaleOf } from './index';

const MINUTES_IN = { days: 24 * 60, hours: 60, minutes: 1 };
const YEAR_DAYS = 365;
// From here on, hours are noise and would make the answer wrap.
const WHOLE_DAYS_FROM = 100;

export function makeFormats(t, language) {
    const locale = dateLocaleOf(language);
    const plain = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    const dayMonth = new Intl.DateTimeFormat(locale.code, { day: 'numeric', month: 'short' });
    const weekday = new Intl.DateTimeFormat(locale.code, {
        weekday: 'short',
        day: 'numeric',
        month: 'short',
    });
    const written = (pattern) => (time) => format(new Date(time), pattern, { locale });

    function longParts(days) {
        if (days < YEAR_DAYS) return [['days', days]];
        const months = Math.round((12 * days) / YEAR_DAYS);
        return [
            ['years', Math.floor(months / 12)],
            ['months', months % 12],
        ];
    }

    function shortParts(total) {
        const inDays = total >= MINUTES_IN.days;
        const [major, minor] = inDays ? ['days', 'hours'] : ['hours', 'minutes'];
        const minors = Math.round(total / MINUTES_IN[minor]);
        const perMajor = MINUTES_IN[major] / MINUTES_IN[minor];
        return [
            [major, Math.floor(minors / perMajor)],
            [minor, minors % perMajor],
        ];
    }

    /** In its two largest units, such as "3 d 4 h" or "2 y 10 mo". */
    function duration(seconds) {
        const total = Math.ceil(seconds / 60);
        const days = Math.round(total / MINUTES_IN.days);
        const both = days < WHOLE_DAYS_FROM ? shortParts(total) : longParts(days);
        const parts = both.filter(([, value]) => value > 0);
        return (parts.length > 0 ? parts : [['hours', 0]])
            .map(([unit, value]) => t(`units.${unit}`, { value }))
            .join(' ');
    }

    return {
        duration,
        number: (value) => plain.format(value),
        date: written('PP'),
        dayMonth: (time) => dayMonth.format(new Date(time)),
        weekdayTime: (time) => `${weekday.format(new Date(time))}, ${written('p')(time)}`,
        time: written('p'),
        dateTime: written('PPp'),
        /** "3 hours ago" or "in 2 days". */
        relative: (time) => formatDistanceToNowStrict(new Date(time), { locale, addSuffix: true }),
    };
}
