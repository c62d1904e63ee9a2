// A screen's few sections, as a strip that continues the header. Pass it as ScreenFrame's `header`.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { GAP, READING_WIDTH, THEME, TOUCH_SIZE } from '../../theme';
import AppText from './AppText';
import Tappable from './Tappable';

export default function SectionTabs({ label, options, value, onChange }) {
    const styles = useStyles();
    return (
        <View style={styles.bar}>
            <View role="tablist" aria-label={label} style={styles.tabs}>
                {options.map((option) => {
                    const isPicked = option.value === value;
                    return (
                        <Tappable
                            key={option.value}
                            role="tab"
                            aria-selected={isPicked}
                            style={[styles.tab, isPicked && styles.picked]}
                            onPress={() => onChange(option.value)}
                        >
                            <AppText
                                size="small"
                                bold
                                center
                                tone="onFill"
                                style={!isPicked && styles.idle}
                            >
                                {option.title}
                            </AppText>
                        </Tappable>
                    );
                })}
            </View>
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: { backgroundColor: theme.bar },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
    tab: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        justifyContent: 'center',
        paddingHorizontal: GAP.tiny,
        borderBottomWidth: 3,
        borderColor: 'transparent',
    },
    // The bar is dark in both themes.
    picked: { borderColor: THEME.dark.tones.violet.ink },
    idle: { color: theme.onBarSoft },
}));
