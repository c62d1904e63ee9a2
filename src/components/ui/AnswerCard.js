// A calculator's answer: the one figure that the player came for, and the lines that explain it.
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import AppText from './AppText';

export default function AnswerCard({ label, answer, lines = [], tone = 'violet', children }) {
    const styles = useStyles();
    const backgroundColor = useTheme().tones[tone].fill;
    return (
        <View aria-live="polite" style={[styles.card, { backgroundColor }]}>
            {Boolean(label) && (
                <AppText size="small" tone="onFill" bold>
                    {label}
                </AppText>
            )}
            <AppText size="display" tone="onFill">
                {answer}
            </AppText>
            {lines.filter(Boolean).map((line) => (
                <AppText key={line} size="small" tone="onFill">
                    {line}
                </AppText>
            ))}
            {children}
        </View>
    );
}

const useStyles = themedStyles(() => ({
    card: { gap: GAP.tiny, padding: GAP.large, borderRadius: CORNER.medium, ...CARD_LIFT },
}));
