import ListRow from '../../components/ui/ListRow';
import MenuTile from '../../components/ui/MenuTile';
import Panel from '../../components/ui/Panel';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useAttentionCounts } from '../../hooks/useConsole';
import { useWords } from '../../hooks/useWords';

export default function ConsoleScreen({ navigation }) {
    const { t } = useWords();
    const reported = useAttentionCounts().data?.reported;
    const opens = (screen, params) => () => navigation.navigate(screen, params);

    const addTile = (itemType, screen, icon, tone) => (
        <MenuTile
            icon={icon}
            tone={tone}
            title={t(`console.add.${itemType}`)}
            line={t(`console.addLines.${itemType}`)}
            onPress={opens(screen)}
        />
    );
    const row = (icon, title, lineKey, onPress) => (
        <ListRow icon={icon} tone="violet" title={title} detail={t(lineKey)} onPress={onPress} />
    );
    const shelfRow = (itemType, icon) =>
        row(
            icon,
            t(`library.shelves.${itemType}`),
            'console.shelfLine',
            opens(SCREEN.consoleShelf, { itemType }),
        );

    return (
        <ScreenFrame>
            {addTile('layout', SCREEN.layoutEditor, 'grid', 'violet')}
            {addTile('army', SCREEN.armyEditor, 'flag', 'blue')}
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
            <Panel>
                {shelfRow('layout', 'grid')}
                {shelfRow('army', 'flag')}
                {row(
                    'cloud-upload',
                    t('screens.ImportLayouts'),
                    'console.importLine',
                    opens(SCREEN.importLayouts),
                )}
                {row('list', t('screens.Tables'), 'console.tablesLine', opens(SCREEN.tables))}
            </Panel>
        </ScreenFrame>
    );
}
