import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';
import { usePlanWords } from './usePlanWords';

export default function CostTotals({ cost: { byResource, walls } }) {
    const { t, terms, format, names } = usePlanWords();
    const totals = Object.entries(byResource).sort(([, a], [, b]) => b - a);
    if (totals.length === 0) return null;

    const wallsLine =
        walls &&
        t(walls.altCost > 0 ? 'upgrades.cost.wallsEither' : 'upgrades.cost.walls', {
            cost: names.cost(walls.cost, walls.resource),
            altCost: walls.altCost > 0 && format.number(walls.altCost),
            altResource: walls.altCost > 0 && terms.resource(walls.altResource),
        });

    return (
        <Panel title={t('upgrades.cost.title')}>
            {totals.map(([resource, amount]) => (
                <FactRow
                    key={resource}
                    label={terms.resource(resource)}
                    value={format.number(amount)}
                />
            ))}
            <AppText size="caption" tone="soft">
                {[wallsLine, t('upgrades.cost.line')].filter(Boolean).join('\n')}
            </AppText>
        </Panel>
    );
}
