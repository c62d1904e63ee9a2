// Numbers, dates and lengths of time, as one language writes them.
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

import { dateLocaleOf } from './index';

const MINUTES_IN = { days: 24 * 60, hours: 60, minutes: 1 };

export function makeFormats(t, language) {
    const locale = dateLocaleOf(language);
    const plain = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
    const dayMonth = new Intl.DateTimeFormat(locale.code, { day: 'numeric', month: 'short' });
    const written = (pattern) => (time) => format(new Date(time), pattern, { locale });

    /** In its two largest units, such as "3 d 4 h". */
    function duration(seconds) {
        const total = Math.ceil(seconds / 60);
        const inDays = total >= MINUTES_IN.days;
        const [major, minor] = inDays ? ['days', 'hours'] : ['hours', 'minutes'];
        const minors = Math.round(total / MINUTES_IN[minor]);
        const perMajor = MINUTES_IN[major] / MINUTES_IN[minor];

        const parts = [
            [major, Math.floor(minors / perMajor)],
            [minor, minors % perMajor],
        ].filter(([, value]) => value > 0);
        return (parts.length > 0 ? parts : [['hours', 0]])
            .map(([unit, value]) => t(`units.${unit}`, { value }))
            .join(' ');
    }

    return {
        duration,
        number: (value) => plain.format(value),
        date: written('PP'),
        dayMonth: (time) => dayMonth.format(new Date(time)),
        time: written('p'),
        dateTime: written('PPp'),
        /** "3 hours ago" or "in 2 days". */
        relative: (time) => formatDistanceToNowStrict(new Date(time), { locale, addSuffix: true }),
    };
}
