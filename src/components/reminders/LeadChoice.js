import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';

const LEADS_MINUTES = [15, 30, 60, 180];

export default function LeadChoice({ value, onChange }) {
    const { t, format } = useWords();
    return (
        <ChoiceTiles
            columns={LEADS_MINUTES.length}
            label={t('reminders.lead')}
            options={LEADS_MINUTES.map((minutes) => ({
                value: minutes,
                title: format.duration(minutes * 60),
            }))}
            value={value}
            onChange={onChange}
        />
    );
}
