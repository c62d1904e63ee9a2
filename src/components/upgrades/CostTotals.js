import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';
import { useScheduleWords } from './useScheduleWords';

function describeWalls({ cost, resource, altCost, altResource }, { t, terms, format, names }) {
    const price = names.cost(cost, resource);
    if (altCost === 0) return t('upgrades.cost.walls', { price });
    return t(altCost === cost ? 'upgrades.cost.wallsEither' : 'upgrades.cost.wallsPartly', {
        price,
        part: format.number(altCost),
        other: terms.resource(altResource),
    });
}

export default function CostTotals({ cost: { byResource, walls } }) {
    const words = useScheduleWords();
    const { t, terms, format } = words;
    const totals = Object.entries(byResource).sort(([, a], [, b]) => b - a);
    if (totals.length === 0) return null;

    return (
        <Panel title={t('upgrades.cost.title')}>
            {totals.map(([resource, amount]) => (
                <FactRow
                    key={resource}
                    label={terms.resource(resource)}
                    value={format.number(amount)}
                />
            ))}
            {walls && <AppText size="small">{describeWalls(walls, words)}</AppText>}
            <AppText size="caption" tone="soft">
                {t('upgrades.cost.line')}
            </AppText>
        </Panel>
    );
}
