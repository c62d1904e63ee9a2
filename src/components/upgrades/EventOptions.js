// An event's discount, and the days on which a job must start to get it.
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { EVENT_PERCENT_LIMIT, LAST_TIME } from '../../../core/upgrades/options.js';
import { useWords } from '../../hooks/useWords';
import NumberStepper from '../ui/NumberStepper';
import Row from '../ui/Row';
import SelectField from '../ui/SelectField';

const DAYS_OFFERED = 90;
const USUAL_DAYS = 7;

export default function EventOptions({ choices: { eventDiscount, eventDates }, now, onChange }) {
    const { t, format } = useWords();
    const today = startOfDay(now).getTime();
    const daysAfter = (time, days) => addDays(time, days).getTime();
    const { from, to } = eventDates ?? { from: today, to: LAST_TIME };

    function setPercent(percent) {
        const isNew = eventDates ? to <= now : eventDiscount === 0;
        const dates = isNew && { eventDates: { from: today, to: daysAfter(today, USUAL_DAYS) } };
        onChange({ eventDiscount: percent, ...dates });
    }

    function setFrom(day) {
        const end = to > day ? to : daysAfter(day, USUAL_DAYS);
        onChange({ eventDates: { from: day, to: end } });
    }

    /** The midnights from `first` on, and the one that is `chosen` even if it is not among them. */
    function midnights(first, chosen) {
        const days = Array.from({ length: DAYS_OFFERED }, (_, day) => daysAfter(first, day));
        return [...new Set([...days, chosen])].sort((a, b) => a - b);
    }

    // An event ends at the midnight after its last day.
    const lastDay = (end) => ({
        value: end,
        title: end === LAST_TIME ? t('upgrades.options.noEnd') : format.dayMonth(end - 1),
    });

    return (
        <>
            <NumberStepper
                label={t('upgrades.options.event')}
                hint={t('upgrades.options.eventHint')}
                step={5}
                max={EVENT_PERCENT_LIMIT}
                value={eventDiscount}
                onChange={setPercent}
            />
            {eventDiscount > 0 && (
                <Row even={130}>
                    <SelectField
                        label={t('upgrades.options.firstDay')}
                        options={midnights(today, from).map((value) => ({
                            value,
                            title: format.dayMonth(value),
                        }))}
                        value={from}
                        onChange={setFrom}
                    />
                    <SelectField
                        label={t('upgrades.options.lastDay')}
                        options={[
                            ...new Set([
                                LAST_TIME,
                                ...midnights(daysAfter(Math.max(from, today), 1), to),
                            ]),
                        ].map(lastDay)}
                        value={to}
                        onChange={(end) => onChange({ eventDates: { from, to: end } })}
                    />
                </Row>
            )}
        </>
    );
}
