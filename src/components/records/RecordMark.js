// Says that the account lacks a record, or that a conflict left it. Otherwise it draws nothing.
import { useSettledValue } from '../../hooks/useSettledValue';
import { useWords } from '../../hooks/useWords';
import { useProfile } from '../../store/session';
import Badge from '../ui/Badge';

// A save that goes through at once is not worth a flash.
const SENDING_MS = 1500;

export default function RecordMark({ record: { pending, copyOf }, style }) {
    const { t } = useWords();
    const isUnsent = Boolean(useProfile() && pending);
    const isLasting = useSettledValue(isUnsent, SENDING_MS) && isUnsent;
    const mark = (text, icon, tone) => (
        <Badge text={text} icon={icon} tone={tone} style={[{ alignSelf: 'flex-start' }, style]} />
    );

    if (isUnsent && pending.refusal) {
        const isFull = pending.refusal.endsWith('Full');
        return mark(t(isFull ? 'records.noRoom' : 'records.refused'), 'alert-circle', 'red');
    }
    if (copyOf) return mark(t('records.otherVersion'), 'git-branch', 'amber');
    return isLasting ? mark(t('records.unsent'), 'cloud-offline', 'amber') : null;
}
