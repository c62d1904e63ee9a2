// What the plan had to leave aside, since the tables do not cover it.
import { topHallOf } from '../../../core/upgrades/items.js';
import { useTables } from '../../hooks/useTables';
import Notice from '../ui/Notice';
import { usePlanWords } from './usePlanWords';

export default function PlanWarnings({ plan: { base, hall, unknownIds, blockedIds } }) {
    const { t, names } = usePlanWords();
    const top = topHallOf(base, useTables());
    const warnings = [
        hall > top && t('upgrades.newerHall', { hall: names.hall(base, top) }),
        unknownIds.length > 0 && t('upgrades.unknown', { ids: unknownIds.join(', ') }),
        blockedIds.length > 0 &&
            t('upgrades.blocked', { names: blockedIds.map(names.item).join(', ') }),
    ];
    return warnings.filter(Boolean).map((text) => <Notice key={text} tone="amber" text={text} />);
}
