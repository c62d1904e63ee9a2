import { wholeNumbers } from '../../../core/library/levels.js';
import { useWords } from '../../hooks/useWords';
import Row from '../ui/Row';
import SelectField from '../ui/SelectField';
import ToggleRow from '../ui/ToggleRow';

const USUAL_NIGHT = { from: 23, to: 7 };

export default function SleepOptions({ sleep, onChange }) {
    const { t, format } = useWords();

    const renderHour = (end, otherEnd, label) => (
        <SelectField
            label={label}
            options={wholeNumbers(0, 23)
                .filter((hour) => hour !== sleep[otherEnd])
                .map((hour) => ({ value: hour, title: format.time(new Date(2000, 0, 1, hour)) }))}
            value={sleep[end]}
            onChange={(hour) => onChange({ sleep: { ...sleep, [end]: hour } })}
        />
    );

    return (
        <>
            <ToggleRow
                label={t('upgrades.options.sleep')}
                hint={t('upgrades.options.sleepHint')}
                value={Boolean(sleep)}
                onChange={(isOn) => onChange({ sleep: isOn ? USUAL_NIGHT : null })}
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
