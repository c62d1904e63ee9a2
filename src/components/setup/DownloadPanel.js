// Asks for the yes to the publishers' pictures, then shows the download with a way to stop it.
import { roughMegabytes } from '../../../core/library/setup.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Meter from '../ui/Meter';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';

const PUBLISHERS_NAMED = 6;

function Progress({ saved, failed, total }) {
    const { t } = useWords();
    const done = saved + failed;
    return (
        <>
            <AppText size="title">{t('pictureDownloads.progress', { done, total })}</AppText>
            <Meter share={done / total} height={10} />
            <AppText size="small" tone="soft">
                {t('pictureDownloads.runningLine')}
            </AppText>
        </>
    );
}

function Offer({ waiting, publishers }) {
    const { t, format } = useWords();
    const others = publishers.slice(PUBLISHERS_NAMED).reduce((sum, { count }) => sum + count, 0);
    return (
        <>
            <AppText size="small" tone="soft">
                {t('pictureDownloads.offerLine', { size: roughMegabytes(waiting) })}
            </AppText>
            {publishers.slice(0, PUBLISHERS_NAMED).map(({ host, count }) => (
                <FactRow key={host} label={host} value={format.number(count)} />
            ))}
            {others > 0 && (
                <FactRow label={t('pictureDownloads.others')} value={format.number(others)} />
            )}
        </>
    );
}

function nextStepOf({ isRunning, saved, failed, total }) {
    if (isRunning) return 'stop';
    return saved + failed < total ? 'resume' : 'start';
}

/** `toggle` is the mutation that starts or stops it. */
export default function DownloadPanel({ progress, toggle }) {
    const { t } = useWords();
    const { isRunning, waiting } = progress;
    const step = nextStepOf(progress);

    return (
        <Panel
            title={
                isRunning
                    ? t('pictureDownloads.running')
                    : t('pictureDownloads.waiting', { total: waiting })
            }
        >
            {isRunning ? <Progress {...progress} /> : <Offer {...progress} />}
            {toggle.error && <Notice error={toggle.error} />}
            <ActionButton
                kind={isRunning ? 'secondary' : 'primary'}
                icon={isRunning ? 'pause' : 'cloud-download'}
                title={t(`pictureDownloads.steps.${step}`)}
                busy={toggle.isPending}
                onPress={toggle.mutate}
            />
        </Panel>
    );
}
