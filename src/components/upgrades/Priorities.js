// What the player wants of a schedule besides an early finish, and what each wish costs.
import { useState } from 'react';

import { weighPriorities } from '../../../core/upgrades/whatIfs.js';
import { useTables } from '../../hooks/useTables';
import ChoiceTiles from '../ui/ChoiceTiles';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import ToggleRow from '../ui/ToggleRow';
import PinSheet from './PinSheet';
import { useScheduleWords } from './useScheduleWords';
import { useWeights } from './useWeights';

const HERO_CAPS = [1, 2, 3];
const NAMED_PINS = 3;
const NO_COST = { overall: 0, builders: 0 };

const lines = (...parts) => parts.filter(Boolean).join('\n');

export default function Priorities({ planner, opensPins = false }) {
    const { choices, choose, schedule, inputsNow } = planner;
    const { t, names } = useScheduleWords();
    const { upgradeDurations: items } = useTables();
    const costs = useWeights(weighPriorities, inputsNow);
    const [isPinning, setPinning] = useState(opensPins);
    if (schedule.itemIds.length === 0) return null;

    const hasHeroes =
        schedule.base === 'home' && schedule.itemIds.some((id) => items[id].kind === 'hero');
    const pinned = choices.pinnedItems.filter((id) => schedule.itemIds.includes(id));
    const pinNames = pinned.slice(0, NAMED_PINS).map(names.item).join(', ');
    const pinLine =
        pinned.length > NAMED_PINS ? `${pinNames} +${pinned.length - NAMED_PINS}` : pinNames;

    return (
        <Panel title={t('upgrades.priorities.title')}>
            {hasHeroes && (
                <>
                    <ChoiceTiles
                        columns={4}
                        label={t('upgrades.priorities.heroesAtOnce')}
                        hint={names.weight(choices.heroesAtOnce ? costs?.heroesAtOnce : NO_COST)}
                        options={[
                            ...HERO_CAPS.map((value) => ({ value, title: String(value) })),
                            { value: null, title: t('upgrades.priorities.anyHeroes') },
                        ]}
                        value={choices.heroesAtOnce}
                        onChange={(heroesAtOnce) => choose({ heroesAtOnce })}
                    />
                    <ToggleRow
                        label={t('upgrades.priorities.heroesUp')}
                        hint={lines(
                            t('upgrades.priorities.heroesUpHint'),
                            names.weight(costs?.keepsHeroesUp),
                        )}
                        value={choices.keepsHeroesUp}
                        onChange={(keepsHeroesUp) => choose({ keepsHeroesUp })}
                    />
                </>
            )}
            <ListRow
                icon="pin"
                tone="violet"
                title={t('upgrades.pins.title')}
                detail={
                    pinned.length > 0
                        ? lines(pinLine, names.weight(costs?.pinnedItems))
                        : t('upgrades.pins.none')
                }
                onPress={() => setPinning(true)}
            />
            {isPinning && (
                <PinSheet
                    planner={planner}
                    pinned={pinned}
                    cost={costs?.pinnedItems}
                    onClose={() => setPinning(false)}
                />
            )}
        </Panel>
    );
}
