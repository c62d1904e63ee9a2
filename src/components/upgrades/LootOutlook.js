// The loot to have ready, a week at a time.
import { View } from 'react-native';

import { lootByWeek } from '../../../core/upgrades/outlook.js';
import { timeIn } from '../../../core/upgrades/timeline.js';
import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';
import { useScheduleWords } from './useScheduleWords';

const RESOURCE_ORDER = ['gold', 'elixir', 'darkElixir', 'builderGold', 'builderElixir'];

export default function LootOutlook({ schedule, moment }) {
    const { t, terms, format } = useScheduleWords();
    const weeks = lootByWeek(schedule, moment);
    if (weeks.every(({ byResource }) => Object.keys(byResource).length === 0)) return null;

    function renderWeek({ from, byResource }) {
        const resources = Object.keys(byResource).sort(
            (a, b) => RESOURCE_ORDER.indexOf(a) - RESOURCE_ORDER.indexOf(b),
        );
        return (
            <View key={from}>
                <AppText size="small" bold>
                    {t('upgrades.loot.week', { date: format.dayMonth(timeIn(schedule, from)) })}
                </AppText>
                {resources.map((resource) => (
                    <FactRow
                        key={resource}
                        label={terms.resource(resource)}
                        value={format.number(byResource[resource])}
                    />
                ))}
                {resources.length === 0 && <FactRow label={t('upgrades.loot.none')} />}
            </View>
        );
    }

    return <Panel title={t('upgrades.loot.title')}>{weeks.map(renderWeek)}</Panel>;
}
