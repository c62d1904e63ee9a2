// A form's choices, all in view. With `multiple`, the value is a list. With `columns`, the
// tiles are equally wide, that many to a line.
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../theme';
import ChoiceTile from './ChoiceTile';
import Labelled from './Labelled';

export default function ChoiceTiles({
    label,
    bare,
    hint,
    error,
    options,
    value,
    multiple,
    columns,
    onChange,
}) {
    const isPicked = (option) => (multiple ? value.includes(option.value) : option.value === value);
    const toggled = (option) =>
        isPicked(option) ? value.filter((kept) => kept !== option.value) : [...value, option.value];
    // Just too wide for one more to fit.
    const flexBasis = `${100 / (columns + 1) + 1}%`;

    return (
        <Labelled label={!bare && label} hint={hint} error={error}>
            <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.tiles}>
                {options.map((option) => (
                    <ChoiceTile
                        key={String(option.value)}
                        role={multiple ? 'checkbox' : 'radio'}
                        option={option}
                        isPicked={isPicked(option)}
                        style={[styles.tile, columns && [styles.even, { flexBasis }]]}
                        onPress={() => onChange(multiple ? toggled(option) : option.value)}
                    />
                ))}
            </View>
        </Labelled>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.small },
    even: { paddingHorizontal: GAP.tiny },
    tile: { flexGrow: 1, maxWidth: '100%' },
});
