// A filter that is on or off. It looks lighter than a ChoiceTile, but is as easy to hit.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE } from '../../theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** An option is `{title, icon, tone?, count?}`. */
export default function SwitchPill({ option, isPicked, onLayout, onPress }) {
    const { format } = useWords();
    const styles = useStyles();
    const tone = isPicked ? 'violet' : undefined;
    return (
        <Tappable
            role="checkbox"
            aria-checked={isPicked}
            label={option.title}
            style={styles.target}
            onLayout={onLayout}
            onPress={onPress}
        >
            <View style={[styles.pill, isPicked && styles.picked]}>
                <Glyph
                    name={isPicked ? 'checkmark' : option.icon}
                    size={14}
                    tone={tone ?? option.tone}
                />
                <AppText size="small" tone={tone}>
                    {option.title}
                </AppText>
                {option.count > 0 && (
                    <AppText size="caption" tone={tone ?? 'soft'}>
                        {format.number(option.count)}
                    </AppText>
                )}
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.tiny,
        paddingHorizontal: 10,
        paddingVertical: GAP.tiny,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: CORNER.round,
        backgroundColor: theme.sunken,
    },
    picked: { borderColor: theme.tones.violet.ink, backgroundColor: theme.tones.violet.soft },
}));
