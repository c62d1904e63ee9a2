// Every unit that a group can take, as tiles: a tap adds one, and a hold adds until it is full.
import { memo, useLayoutEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { makeOwnership } from '../../../../core/armies/againstVillage.js';
import { problemInGroup } from '../../../../core/armies/checkArmy.js';
import { GROUPS } from '../../../../core/armies/contents.js';
import { unitsOffered } from '../../../../core/armies/editArmy.js';
import { PART_MEASURED } from '../../../constants/armies';
import { useArmyWords } from '../../../hooks/useArmy';
import { useHoldToRepeat } from '../../../hooks/useHoldToRepeat';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import { describeError } from '../../../i18n/describeError';
import { showToast } from '../../../store/toasts';
import Labelled from '../../ui/Labelled';
import TileGrid from './TileGrid';
import UnitTile from './UnitTile';

const countsById = (stacks) =>
    Object.fromEntries(stacks.map(({ unit, count }) => [unit.id, count]));

function AddingTile({ offer, counts, onStep }) {
    const { unit, lock, ...look } = offer;
    const count = useStore(counts, (byId) => byId[unit.id] ?? 0);
    const holding = useHoldToRepeat(() => onStep(unit, 1, { stopsAtFull: true }));
    const actions = lock
        ? { onPress: () => showToast(describeError(lock)) }
        : { onPress: () => onStep(unit, 1), ...holding };
    return <UnitTile unit={unit} count={count} isPicked={count > 0} {...look} {...actions} />;
}

/** What the hall has not unlocked cannot be added. What only the village lacks is marked, but can. */
function useSections(group, capacity, levels) {
    const { t, terms } = useWords();
    const { nameOf, titles } = useArmyWords();
    const tables = useTables();

    return useMemo(() => {
        const owns = makeOwnership(GROUPS[group].isDonated ? null : levels, tables);
        function offerOf(unit) {
            const name = nameOf(unit);
            const lock = problemInGroup(group, unit, capacity.hall);
            const isLocked = Boolean(lock) || !owns(unit);
            const why = lock ? terms.level('main', unit.hall) : t('myVillage.missing');
            const space = t(unit.space ? 'armies.space' : 'armies.spaceUnknown', {
                space: unit.space,
            });
            return {
                unit,
                name,
                lock,
                isLocked,
                note: unit.kind !== 'siege' && (unit.space ?? '?'),
                label: t(isLocked ? 'armyBuilder.locked' : 'armyBuilder.add', { name, why }),
                accessibilityHint: unit.kind === 'siege' ? undefined : space,
            };
        }
        const offers = unitsOffered(group, capacity, tables).map(offerOf);
        const ofKind = (...kinds) => offers.filter(({ unit }) => kinds.includes(unit.kind));
        return [
            [titles[PART_MEASURED[group]], ofKind('troop', 'spell', 'siege')],
            [t('armyBuilder.superTroops'), ofKind('super')],
            [t('armyBuilder.squads'), ofKind('squad')],
        ].filter(([, each]) => each.some(({ lock }) => !lock));
    }, [group, capacity, levels, tables, nameOf, titles, t, terms]);
}

const Sections = memo(function Sections({ group, capacity, levels, ...counting }) {
    return useSections(group, capacity, levels).map(([title, offers]) => (
        <Labelled key={title} label={title}>
            <TileGrid names={offers.map(({ name }) => name)}>
                {offers.map((offer) => (
                    <AddingTile key={offer.unit.id} offer={offer} {...counting} />
                ))}
            </TileGrid>
        </Labelled>
    ));
});

export default function UnitPalette({ stacks, ...sections }) {
    // The counts pass the grid by, so that a tap redraws one tile and none of the many around it.
    const [counts] = useState(() => createStore(() => countsById(stacks)));
    useLayoutEffect(() => counts.setState(countsById(stacks), true), [counts, stacks]);
    return <Sections counts={counts} {...sections} />;
}
