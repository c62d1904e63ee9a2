import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import Meter from '../ui/Meter';
import Panel from '../ui/Panel';
import Spinner from '../ui/Spinner';

export default function ReadingProgress({ progress }) {
    const { t } = useWords();
    if (!progress?.total) return <Spinner />;
    return (
        <Panel aria-live="polite">
            <AppText size="small">{t('week.progress', progress)}</AppText>
            <Meter share={progress.read / progress.total} />
        </Panel>
    );
}
