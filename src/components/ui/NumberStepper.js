// A whole number that can be stepped or typed. It only ever reports values inside its range.
import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE, TYPE_SIZE } from '../../theme';
import IconAction from './IconAction';
import Row from './Row';
import RowLabel from './RowLabel';

/** `bare` leaves out the label and hint, for a row that draws its own. */
export default function NumberStepper({
    label,
    hint,
    bare,
    value,
    min = 0,
    max,
    step = 1,
    onChange,
}) {
    const { t } = useWords();
    const styles = useStyles();
    // What is being typed may be empty or out of range on its way to a good value.
    const [typed, setTyped] = useState(null);
    const clamp = (number) => Math.min(max, Math.max(min, number));

    function type(text) {
        const digits = text.replace(/\D/g, '');
        setTyped(Number(digits) > max ? String(max) : digits);
        if (digits !== '') onChange(clamp(Number(digits)));
    }
    const stepper = (icon, labelKey, next) => (
        <IconAction
            icon={icon}
            tone="violet"
            label={t(labelKey, { name: label })}
            disabled={next === value}
            onPress={() => {
                setTyped(null);
                onChange(next);
            }}
        />
    );

    const control = (
        <View style={styles.control}>
            {stepper('remove', 'common.decrease', clamp(value - step))}
            <TextInput
                aria-label={label}
                inputMode="numeric"
                selectTextOnFocus
                value={typed ?? String(value)}
                onChangeText={type}
                onBlur={() => setTyped(null)}
                style={[styles.value, { width: Math.max(TOUCH_SIZE, 12 * String(max).length) }]}
            />
            {stepper('add', 'common.increase', clamp(value + step))}
        </View>
    );
    if (bare) return control;

    return (
        <Row>
            <RowLabel label={label} hint={hint} />
            {control}
        </Row>
    );
}

const useStyles = themedStyles((theme) => ({
    control: {
        flexDirection: 'row',
        alignSelf: 'center',
        gap: GAP.tiny / 2,
        borderRadius: CORNER.small,
        backgroundColor: theme.isDark ? theme.sunken : theme.ground,
    },
    value: {
        padding: 0,
        textAlign: 'center',
        fontSize: TYPE_SIZE.body,
        fontWeight: 'bold',
        color: theme.ink,
    },
}));
