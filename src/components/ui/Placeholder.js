// What stands where content is not: a title, a line and an action.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { CORNER, GAP } from '../../theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Glyph from './Glyph';

/** `action` holds an ActionButton's props. */
export default function Placeholder({ icon, title, line, action }) {
    const styles = useStyles();
    return (
        <View style={styles.placeholder}>
            <View style={styles.disc}>
                <Glyph name={icon} size={32} tone="violet" />
            </View>
            <AppText size="heading" center>
                {title}
            </AppText>
            {Boolean(line) && (
                <AppText size="small" tone="soft" center>
                    {line}
                </AppText>
            )}
            {action && <ActionButton kind="secondary" style={styles.action} {...action} />}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    placeholder: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP.small,
        paddingHorizontal: GAP.large,
        paddingVertical: GAP.wide,
    },
    disc: {
        padding: GAP.large,
        marginBottom: GAP.small,
        borderRadius: CORNER.round,
        backgroundColor: theme.tones.violet.soft,
    },
    action: { marginTop: GAP.small, minWidth: 160, paddingHorizontal: GAP.medium },
}));
