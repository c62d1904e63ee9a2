import { useState } from 'react';

import { groupOf, itemsOf } from '../../../core/upgrades/items.js';
import { GROUPS } from '../../../core/upgrades/vocabulary.js';
import { useTables } from '../../hooks/useTables';
import ActionButton from '../ui/ActionButton';
import ChoiceTiles from '../ui/ChoiceTiles';
import IconAction from '../ui/IconAction';
import ListRow from '../ui/ListRow';
import ItemPicker from './ItemPicker';
import { useScheduleWords } from './useScheduleWords';

export default function LeaveOutOptions({ choices, schedule, onChange }) {
    const { t, names } = useScheduleWords();
    const [isPicking, setPicking] = useState(false);
    const { base: realm, leftOutGroups, leftOutItems } = choices;
    const items = itemsOf(realm, useTables());
    const groups = GROUPS.filter((group) => items.some((item) => groupOf(item) === group));
    const planned = items.filter(
        ({ id }) => schedule?.itemIds.includes(id) && !leftOutItems.includes(id),
    );

    function renderLeftOut(id) {
        const name = names.item(id);
        const putBack = (
            <IconAction
                icon="close"
                label={t('upgrades.options.putBack', { name })}
                onPress={() => onChange({ leftOutItems: leftOutItems.filter((out) => out !== id) })}
            />
        );
        return <ListRow key={id} icon="eye-off-outline" title={name} trailing={putBack} />;
    }

    return (
        <>
            <ChoiceTiles
                multiple
                label={t('upgrades.options.leftOut')}
                hint={t('upgrades.options.leftOutHint')}
                options={groups.map((group) => ({ value: group, title: names.group(group) }))}
                value={leftOutGroups}
                onChange={(chosen) => onChange({ leftOutGroups: chosen })}
            />
            {leftOutItems.map(renderLeftOut)}
            <ActionButton
                compact
                kind="secondary"
                title={t('upgrades.options.leaveItem')}
                disabled={planned.length === 0}
                onPress={() => setPicking(true)}
            />
            {isPicking && (
                <ItemPicker
                    title={t('upgrades.options.leaveItem')}
                    items={planned}
                    onPick={(id) => onChange({ leftOutItems: [...leftOutItems, id] })}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
