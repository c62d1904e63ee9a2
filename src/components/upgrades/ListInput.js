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

export default function ListInput({ inputs, change }) {
    const { t } = useWords();
    const tables = useTables();
    const [error, setError] = useState();
    const [isPicking, setPicking] = useState(false);
    const [picked, setPicked] = useState(null);
    const { base } = inputs.options;
    const entries = inputs.lists[base];
    const setEntries = (list) => change({ lists: { ...inputs.lists, [base]: list } });

    function add(readEntries) {
        const outcome = attempt(() => setEntries(addEntries(entries, readEntries())));
        setError(outcome.error);
        return !outcome.error;
    }

    return (
        <>
            <BuilderStepper inputs={inputs} change={change} />
            <TimeField error={error} onAdd={add} onType={() => setError(undefined)} />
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
            <EntryList entries={entries} onChange={setEntries} />
            {isPicking && (
                <ItemPicker
                    title={t('upgrades.list.item')}
                    items={itemsOf(base, tables).filter(takesAnything)}
                    onPick={(id) => setPicked(tables.upgradeDurations[id])}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
