import DownloadPanel from '../../components/setup/DownloadPanel';
import AppText from '../../components/ui/AppText';
import ListRow from '../../components/ui/ListRow';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { usePictureDownloads } from '../../hooks/usePictureDownloads';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';

export default function PictureDownloadsScreen({ navigation }) {
    const { t } = useWords();
    const { query, toggle } = usePictureDownloads();
    const { isRunning, waiting, saved, failed, failures } = query.data ?? {};
    const savedLine = saved > 0 && t('pictureDownloads.saved', { total: saved });

    if (!waiting) {
        const empty = {
            icon: 'checkmark-circle',
            title: t('pictureDownloads.none'),
            line: savedLine || t('pictureDownloads.noneLine'),
            action: { title: t('common.back'), onPress: navigation.goBack },
        };
        return (
            <ScreenFrame>
                <QueryPlaceholder query={query} empty={empty} />
            </ScreenFrame>
        );
    }

    return (
        <ScreenFrame>
            {query.error && !toggle.error && <Notice error={query.error} />}
            {!isRunning && savedLine && <Notice tone="green" text={savedLine} />}
            <DownloadPanel progress={query.data} toggle={toggle} />
            {failed > 0 && (
                <Panel title={t('pictureDownloads.failed', { total: failed })}>
                    <AppText size="small" tone="soft">
                        {t('pictureDownloads.failedLine')}
                    </AppText>
                    {failures.map(({ id, title, reason }) => (
                        <ListRow
                            key={id}
                            title={title}
                            detail={describeError(reason)}
                            onPress={() => navigation.navigate(SCREEN.layoutEditor, { id })}
                        />
                    ))}
                </Panel>
            )}
        </ScreenFrame>
    );
}
