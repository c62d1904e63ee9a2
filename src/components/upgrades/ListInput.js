// The way in by hand: upgrades typed as times, or picked from the table.
import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { itemsOf, takesAnything } from '../../../core/upgrades/items.js';
import { addEntries } from '../../../core/upgrades/listWork.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import BuilderStepper from './BuilderStepper';
import EntryList from './EntryList';
import ItemPicker from './ItemPicker';
import LevelsForm from './LevelsForm';
import TimeField from './TimeField';

export default function ListInput({ planner }) {
    const { inputs, change } = planner;
    const { t } = useWords();
    const tables = useTables();
    const [isPicking, setPicking] = useState(false);
    const [picked, setPicked] = useState(null);
    const { base: realm } = inputs.options;
    const entries = inputs.lists[realm];
    const changeEntries = (edit) =>
        change((some) => ({ ...some, lists: { ...some.lists, [realm]: edit(some.lists[realm]) } }));

    /** Gives the error that stopped it, if any. */
    const add = (readEntries) =>
        attempt(() => changeEntries((listed) => addEntries(listed, readEntries(), tables))).error;

    function remove(places) {
        changeEntries((listed) => listed.filter((_, place) => !places.includes(place)));
        // What is typed next is a new list, and no part of the plan that this one was saved as.
        if (places.length === entries.length) planner.forgetPlan();
    }

    return (
        <>
            <BuilderStepper planner={planner} />
            <TimeField onAdd={add} />
            {picked ? (
                <LevelsForm
                    item={picked}
                    onAdd={(entry) => add(() => [entry])}
                    onClose={() => setPicked(null)}
                />
            ) : (
                <ActionButton
                    compact
                    kind="secondary"
                    icon="search"
                    title={t('upgrades.list.pick')}
                    onPress={() => setPicking(true)}
                />
            )}
            <EntryList entries={entries} onRemove={remove} />
            {isPicking && (
                <ItemPicker
                    title={t('upgrades.list.item')}
                    items={itemsOf(realm, tables).filter(takesAnything)}
                    onPick={(id) => setPicked(tables.upgradeDurations[id])}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
