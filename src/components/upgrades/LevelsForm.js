// The levels and copies of an item that was picked from the table.
import { useState } from 'react';
import { View } from 'react-native';

import { mostCopies, topLevel } from '../../../core/upgrades/items.js';
import { themedStyles } from '../../hooks/useTheme';
import { CORNER, GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import NumberStepper from '../ui/NumberStepper';
import Row from '../ui/Row';
import { useScheduleWords } from './useScheduleWords';

/** `onAdd(entry)` gives an error if the entry was not taken. */
export default function LevelsForm({ item, onAdd, onClose }) {
    const { t, names } = useScheduleWords();
    const styles = useStyles();
    const name = names.item(item.id);
    const top = topLevel(item);
    const [from, setFrom] = useState(Math.min(item.levels[0][0], top - 1));
    const [wanted, setWanted] = useState(null);
    const [copies, setCopies] = useState(1);
    const [error, setError] = useState();
    // The target follows the start only until the player has set it.
    const to = wanted ?? from + 1;

    const changing = (set) => (value) => {
        set(value);
        setError(undefined);
    };
    function add() {
        const refusal = onAdd({ id: item.id, from, to, copies });
        if (refusal) setError(refusal);
        else onClose();
    }

    return (
        <View style={styles.form}>
            <AppText bold>{name}</AppText>
            <NumberStepper
                label={t('upgrades.list.from')}
                hint={t('upgrades.list.fromHint')}
                max={top - 1}
                value={from}
                onChange={changing(setFrom)}
            />
            <NumberStepper
                label={t('upgrades.list.to')}
                min={1}
                max={top}
                value={to}
                onChange={changing(setWanted)}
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
            {error && <Notice error={error} />}
            <Row even={100}>
                <ActionButton compact kind="plain" title={t('common.cancel')} onPress={onClose} />
                <ActionButton
                    compact
                    title={t('common.add')}
                    label={t('upgrades.list.addNamed', { name })}
                    onPress={add}
                />
            </Row>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    form: {
        gap: GAP.small,
        padding: GAP.small,
        borderWidth: 1,
        borderColor: theme.tones.violet.ink,
        borderRadius: CORNER.small,
    },
}));
