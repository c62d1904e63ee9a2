// The week's work comes first: what players sent in, and what they reported.
import ActionButton from '../../components/ui/ActionButton';
import ListRow from '../../components/ui/ListRow';
import MenuTile from '../../components/ui/MenuTile';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { EDITOR_OF } from '../../constants/console';
import { SCREEN } from '../../constants/screens';
import { useAttentionCounts } from '../../hooks/useConsole';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { useWords } from '../../hooks/useWords';

export default function ConsoleScreen({ navigation }) {
    const { t } = useWords();
    const waiting = useWaitingCount();
    const reported = useAttentionCounts().data?.reported;
    const opens = (screen, params) => () => navigation.navigate(screen, params);

    const addButton = (itemType) => (
        <ActionButton
            kind="secondary"
            icon="add"
            title={t(`console.add.${itemType}`)}
            onPress={opens(EDITOR_OF[itemType])}
        />
    );
    const shelfRow = (itemType, icon) => (
        <ListRow
            icon={icon}
            tone="violet"
            title={t(`library.shelves.${itemType}`)}
            onPress={opens(SCREEN.consoleShelf, { itemType })}
        />
    );
    const screenRow = (screen, icon) => (
        <ListRow icon={icon} tone="violet" title={t(`screens.${screen}`)} onPress={opens(screen)} />
    );

    return (
        <ScreenFrame>
            <MenuTile
                icon="file-tray-full"
                tone="violet"
                title={t(`screens.${SCREEN.reviewQueue}`)}
                line={
                    waiting > 0
                        ? t('queue.waiting', { count: waiting })
                        : t(waiting === 0 ? 'queue.empty' : 'console.queueLine')
                }
                onPress={opens(SCREEN.reviewQueue)}
            />
            <MenuTile
                icon="alert-circle"
                tone={reported > 0 ? 'red' : 'amber'}
                title={t('screens.Attention')}
                line={
                    reported > 0
                        ? t('console.reportedLinks', { count: reported })
                        : t('console.attentionLine')
                }
                onPress={opens(SCREEN.attention)}
            />
            <Row even={160}>
                {addButton('layout')}
                {addButton('army')}
            </Row>
            <Panel>
                {shelfRow('layout', 'grid')}
                {shelfRow('army', 'flag')}
                {screenRow(SCREEN.coverage, 'apps')}
            </Panel>
            <Panel>
                {screenRow(SCREEN.importLayouts, 'cloud-upload')}
                {screenRow(SCREEN.pictureDownloads, 'cloud-download')}
                {screenRow(SCREEN.tables, 'list')}
            </Panel>
        </ScreenFrame>
    );
}
