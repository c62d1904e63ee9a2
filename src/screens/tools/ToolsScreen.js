import { PLANS } from '../../../core/plans/planKind.js';
import ListRow from '../../components/ui/ListRow';
import MenuTile from '../../components/ui/MenuTile';
import Panel from '../../components/ui/Panel';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { CALCULATORS } from '../../constants/tools';
import { useRecords } from '../../hooks/useRecords';
import { useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';

const TOOLS = [
    ...Object.values(CALCULATORS),
    { screen: SCREEN.translate, icon: 'language', tone: 'red' },
];

export default function ToolsScreen({ navigation }) {
    const { t } = useWords();
    const count = useRecords(PLANS).length;
    const villageCount = useVillages().length;

    return (
        <ScreenFrame>
            {TOOLS.map(({ screen, icon, tone }) => (
                <MenuTile
                    key={screen}
                    icon={icon}
                    tone={tone}
                    title={t(`screens.${screen}`)}
                    line={t(`toolLines.${screen}`)}
                    onPress={() => navigation.navigate(screen)}
                />
            ))}
            <Panel>
                <ListRow
                    icon="home"
                    tone="violet"
                    title={t('screens.Villages')}
                    detail={
                        villageCount > 0
                            ? t('villages.count', { count: villageCount })
                            : t('villages.add')
                    }
                    onPress={() => navigation.navigate(SCREEN.villages)}
                />
                <ListRow
                    icon="bookmarks"
                    tone="violet"
                    title={t('screens.Plans')}
                    detail={t('plans.count', { count })}
                    onPress={() => navigation.navigate(SCREEN.plans)}
                />
                <ListRow
                    icon="alarm"
                    tone="violet"
                    title={t('screens.Reminders')}
                    detail={t('toolLines.Reminders')}
                    onPress={() => navigation.navigate(SCREEN.reminders)}
                />
            </Panel>
        </ScreenFrame>
    );
}
