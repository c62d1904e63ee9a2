// A screen's few sections, as tabs under its header.
import { themedStyles } from '../../hooks/useTheme';
import { GAP, THEME, TOUCH_SIZE } from '../../theme';
import AppText from './AppText';
import HeaderStrip from './HeaderStrip';
import Tappable from './Tappable';

export default function SectionTabs({ label, options, value, onChange }) {
    const styles = useStyles();
    return (
        <HeaderStrip role="tablist" aria-label={label}>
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
        </HeaderStrip>
    );
}

const useStyles = themedStyles((theme) => ({
    tab: {
        // Sized from its title, so that a long one borrows room from the short ones.
        flexGrow: 1,
        flexShrink: 1,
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
