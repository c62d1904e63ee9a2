// What can be done about a running job, and what to have ready for the next.
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';
import JobGlyph from './JobGlyph';
import { useScheduleWords } from './useScheduleWords';

export default function JobSheet({ worker: { current, next }, title, onFinish, onUndo, onClose }) {
    const { t, format, names } = useScheduleWords();
    return (
        <BottomSheet scroll title={title} onClose={onClose}>
            <ListRow
                leading={<JobGlyph job={current} />}
                title={names.job(current)}
                detail={t('upgrades.board.ends', { date: format.weekdayTime(current.endsAt) })}
            />
            {next && (
                <ListRow
                    leading={<JobGlyph job={next} />}
                    title={t('upgrades.board.next', { job: names.job(next) })}
                    detail={names.price(next).join(' · ')}
                />
            )}
            <ActionButton kind="secondary" title={t('upgrades.board.finish')} onPress={onFinish} />
            <AppText size="caption" tone="soft" center>
                {t('upgrades.board.finishHint')}
            </AppText>
            {current.isRecorded && (
                <ActionButton kind="plain" title={t('upgrades.board.undoStart')} onPress={onUndo} />
            )}
        </BottomSheet>
    );
}
