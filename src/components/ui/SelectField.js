// A field for a choice with too many options for tiles.
import { useState } from 'react';

import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE } from '../../theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Labelled from './Labelled';
import PickerSheet from './PickerSheet';
import Tappable from './Tappable';

export default function SelectField({ label, hint, error, options, value, onChange }) {
    const { t } = useWords();
    const styles = useStyles();
    const [isOpen, setOpen] = useState(false);
    const picked = options.find((option) => option.value === value);
    const shown = picked?.title ?? t('common.choose');

    return (
        <Labelled label={label} hint={hint} error={error}>
            <Tappable
                label={`${label}: ${shown}`}
                style={styles.field}
                onPress={() => setOpen(true)}
            >
                <AppText tone={picked ? undefined : 'soft'} style={styles.value}>
                    {shown}
                </AppText>
                <Glyph name="chevron-down" size={18} />
            </Tappable>
            {isOpen && (
                <PickerSheet
                    title={label}
                    options={options}
                    value={value}
                    onPick={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </Labelled>
    );
}

const useStyles = themedStyles((theme) => ({
    field: {
        minHeight: TOUCH_SIZE + 2,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.small,
        paddingHorizontal: GAP.small + GAP.tiny,
        borderWidth: 1,
        borderColor: theme.fieldLine,
        borderRadius: CORNER.small,
        backgroundColor: theme.field,
    },
    value: { flex: 1 },
}));
