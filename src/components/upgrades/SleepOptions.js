import { wholeNumbers } from '../../../core/library/levels.js';
import { USUAL_NIGHT, weighSleep } from '../../../core/upgrades/whatIfs.js';
import Row from '../ui/Row';
import SelectField from '../ui/SelectField';
import ToggleRow from '../ui/ToggleRow';
import { useScheduleWords } from './useScheduleWords';
import { useWeights } from './useWeights';

export default function SleepOptions({ planner: { choices, choose, schedule, inputsNow } }) {
    const { t, format, names } = useScheduleWords();
    const { sleep } = choices;
    const costs = useWeights(weighSleep, schedule && inputsNow);
    const hint = t('upgrades.options.sleepHint');

    const renderHour = (end, otherEnd, label) => (
        <SelectField
            label={label}
            options={wholeNumbers(0, 23)
                .filter((hour) => hour !== sleep[otherEnd])
                .map((hour) => ({ value: hour, title: format.time(new Date(2000, 0, 1, hour)) }))}
            value={sleep[end]}
            onChange={(hour) => choose({ sleep: { ...sleep, [end]: hour } })}
        />
    );

    return (
        <>
            <ToggleRow
                label={t('upgrades.options.sleep')}
                hint={schedule ? `${hint}\n${names.weight(costs?.sleep)}` : hint}
                value={Boolean(sleep)}
                onChange={(isOn) => choose({ sleep: isOn ? USUAL_NIGHT : null })}
            />
            {sleep && (
                <Row even={120}>
                    {renderHour('from', 'to', t('upgrades.options.sleepFrom'))}
                    {renderHour('to', 'from', t('upgrades.options.sleepTo'))}
                </Row>
            )}
        </>
    );
}
