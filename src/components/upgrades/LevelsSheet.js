// The levels and copies of an item that was picked from the table.
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { mostCopies, topLevel } from '../../../core/upgrades/items.js';
import { GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import NumberStepper from '../ui/NumberStepper';
import { usePlanWords } from './usePlanWords';

export default function LevelsSheet({ item, onAdd, onClose }) {
    const { t, names } = usePlanWords();
    const top = topLevel(item);
    const [from, setFrom] = useState(Math.min(item.levels[0][0], top - 1));
    const [wanted, setWanted] = useState(0);
    const [copies, setCopies] = useState(1);
    const to = Math.max(wanted, from + 1);

    return (
        <BottomSheet title={names.item(item.id)} onClose={onClose}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ gap: GAP.medium }}
            >
                <NumberStepper
                    label={t('upgrades.list.from')}
                    hint={t('upgrades.list.fromHint')}
                    max={top - 1}
                    value={from}
                    onChange={setFrom}
                />
                <NumberStepper
                    label={t('upgrades.list.to')}
                    min={from + 1}
                    max={top}
                    value={to}
                    onChange={setWanted}
                />
                {mostCopies(item) > 1 && (
                    <NumberStepper
                        label={t('upgrades.list.copies')}
                        min={1}
                        max={mostCopies(item)}
                        value={copies}
                        onChange={setCopies}
                    />
                )}
                <ActionButton
                    title={t('common.add')}
                    onPress={() => {
                        onClose();
                        onAdd({ id: item.id, from, to, copies });
                    }}
                />
            </ScrollView>
        </BottomSheet>
    );
}
