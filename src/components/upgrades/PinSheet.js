// The items to do first, in order.
import { useState } from 'react';

import { itemFinishes } from '../../../core/upgrades/outlook.js';
import { withPinBefore, withPins } from '../../../core/upgrades/pins.js';
import { timeIn } from '../../../core/upgrades/timeline.js';
import { useTables } from '../../hooks/useTables';
import { offerUndo, showToast } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import BottomSheet from '../ui/BottomSheet';
import IconAction from '../ui/IconAction';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import ArmyPins from './ArmyPins';
import ItemPicker from './ItemPicker';
import JobGlyph from './JobGlyph';
import { useScheduleWords } from './useScheduleWords';

/** `pinned` holds the pins that still have work in this schedule. The rest are kept, unseen. */
export default function PinSheet({
    planner: { choices, choose, schedule },
    pinned,
    cost,
    onClose,
}) {
    const { t, format, names } = useScheduleWords();
    const { upgradeDurations: items } = useTables();
    const [isPicking, setPicking] = useState(false);
    const { pinnedItems } = choices;
    const finishes = itemFinishes(schedule);
    const setPins = (ids) => choose({ pinnedItems: ids });
    const without = (ids) => pinnedItems.filter((id) => !ids.includes(id));

    function pin(ids) {
        const more = withPins(pinnedItems, ids, schedule.itemIds);
        if (more.length === pinnedItems.length) showToast(t('upgrades.pins.nothingNew'));
        else setPins(more);
    }

    function clear() {
        setPins(without(pinned));
        offerUndo(t('upgrades.pins.cleared'), () => setPins(pinnedItems));
    }

    function renderPin(id, place) {
        const name = names.item(id);
        const actions = (
            <Row gap={0}>
                {place > 0 && (
                    <IconAction
                        icon="arrow-up"
                        label={t('upgrades.pins.moveUp', { name })}
                        onPress={() => setPins(withPinBefore(pinnedItems, id, pinned[place - 1]))}
                    />
                )}
                <IconAction
                    icon="close"
                    label={t('common.removeNamed', { name })}
                    onPress={() => setPins(without([id]))}
                />
            </Row>
        );
        const date = format.date(timeIn(schedule, finishes.get(id)));
        return (
            <ListRow
                key={id}
                leading={<JobGlyph job={{ id, group: items[id].kind }} />}
                title={name}
                detail={t('upgrades.pins.doneBy', { date })}
                trailing={actions}
            />
        );
    }

    if (isPicking) {
        return (
            <ItemPicker
                title={t('upgrades.pins.add')}
                items={schedule.itemIds.filter((id) => !pinned.includes(id)).map((id) => items[id])}
                onPick={(id) => pin([id])}
                onClose={() => setPicking(false)}
            />
        );
    }

    const footer = (
        <>
            {pinned.length > 0 && (
                <AppText bold center tone="violet">
                    {names.weight(cost)}
                </AppText>
            )}
            <ActionButton title={t('common.done')} onPress={onClose} />
        </>
    );
    return (
        <BottomSheet scroll title={t('upgrades.pins.title')} footer={footer} onClose={onClose}>
            <AppText size="small" tone="soft">
                {t('upgrades.pins.line')}
            </AppText>
            {pinned.map(renderPin)}
            <Row even={120}>
                <ActionButton
                    compact
                    kind="secondary"
                    icon="search"
                    title={t('upgrades.pins.add')}
                    onPress={() => setPicking(true)}
                />
                {pinned.length > 1 && (
                    <ActionButton compact kind="plain" title={t('common.clear')} onPress={clear} />
                )}
            </Row>
            {schedule.base === 'home' && <ArmyPins onPin={pin} />}
        </BottomSheet>
    );
}
