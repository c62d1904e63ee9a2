// A whole number that can be stepped or typed. It only ever reports values inside its range.
import { useState } from 'react';
import { PixelRatio, TextInput, View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, TOUCH_SIZE, TYPE_SIZE } from '../../theme';
import IconAction from './IconAction';
import Row from './Row';
import RowLabel from './RowLabel';

// A bold letter is about this wide. Yoga has no min-content to say it exactly.
const LETTER_WIDTH = 0.59 * TYPE_SIZE.body;

/** Room for a label's longest word, so that the control drops a line before a word breaks. */
const leastWidthOf = (label) =>
    Math.max(...label.split(/[\s-]/).map((word) => word.length)) *
    LETTER_WIDTH *
    PixelRatio.getFontScale();

/** `bare` leaves out the label and hint, for a row that draws its own. `tone` picks the label out. */
export default function NumberStepper({
    label,
    hint,
    tone,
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
    const [isFocused, setFocused] = useState(false);
    const clamp = (number) => Math.min(max, Math.max(min, number));

    function type(text) {
        const digits = text.replace(/\D/g, '');
        setTyped(Number(digits) > max ? String(max) : digits);
        // A cleared field is the least value, not the old one.
        onChange(clamp(Number(digits)));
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

    const width = Math.max(TOUCH_SIZE, 12 * String(max).length * PixelRatio.getFontScale());
    const control = (
        <View style={[styles.control, isFocused && styles.focused]}>
            {stepper('remove', 'common.decrease', clamp(value - step))}
            <TextInput
                aria-label={label}
                inputMode="numeric"
                // An iPhone's number pad has no key that closes it, unless it is asked for one.
                enterKeyHint="done"
                selectTextOnFocus
                value={typed ?? String(value)}
                onChangeText={type}
                onFocus={() => setFocused(true)}
                onBlur={() => {
                    setFocused(false);
                    setTyped(null);
                }}
                style={[styles.value, { width }]}
            />
            {stepper('add', 'common.increase', clamp(value + step))}
        </View>
    );
    if (bare) return control;

    return (
        <Row wrap style={styles.row}>
            <RowLabel
                label={label}
                hint={hint}
                tone={tone}
                style={{ minWidth: leastWidthOf(label) }}
            />
            {control}
        </Row>
    );
}

const useStyles = themedStyles((theme) => ({
    row: { justifyContent: 'flex-end', rowGap: 0 },
    focused: { boxShadow: `0 0 0 2px ${theme.tones.violet.ink}` },
    control: {
        flexDirection: 'row',
        alignSelf: 'center',
        borderRadius: CORNER.small,
        backgroundColor: theme.isDark ? theme.sunken : theme.ground,
    },
    value: {
        padding: 0,
        textAlign: 'center',
        fontSize: TYPE_SIZE.body,
        fontWeight: 'bold',
        color: theme.ink,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
}));
