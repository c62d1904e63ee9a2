// What the schedule left aside because the tables do not cover it, and what it needs from elsewhere.
import { topHallOf } from '../../../core/upgrades/items.js';
import { useTables } from '../../hooks/useTables';
import Notice from '../ui/Notice';
import { useScheduleWords } from './useScheduleWords';

export default function ScheduleWarnings({ schedule }) {
    const { base: realm, hall, unknownIds, blockedIds, gearUpWaits } = schedule;
    const { t, format, names } = useScheduleWords();
    const top = topHallOf(realm, useTables());
    const warnings = [
        schedule.isHallOutdated && t('upgrades.hallOutdated'),
        hall > top && t('upgrades.newerHall', { hall: names.hall(realm, top) }),
        unknownIds.length > 0 && t('upgrades.unknown', { ids: unknownIds.join(', ') }),
        blockedIds.length > 0 &&
            t('upgrades.blocked', { names: blockedIds.map(names.item).join(', ') }),
        ...gearUpWaits.map(({ id, wait }) =>
            t('upgrades.gearUpWaits', {
                name: names.item(id),
                building: names.item(wait.id),
                level: wait.level,
                time: format.duration(wait.seconds),
            }),
        ),
    ];
    return warnings.filter(Boolean).map((text) => <Notice key={text} tone="amber" text={text} />);
}
