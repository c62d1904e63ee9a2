// Shows the current toast above the tab bar. It never takes a tap from what lies under it.
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { hideToast, useToast } from '../../store/toasts';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';

const SHOWN_MS = 5000;
const CLEAR_OF_BARS = 120;

export default function ToastHost() {
    const theme = useTheme();
    const styles = useStyles();
    const toast = useToast((state) => state.toast);
    const bottom = useSafeAreaInsets().bottom + CLEAR_OF_BARS;

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.text);
        const timer = setTimeout(hideToast, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    const fill = toast?.tone === 'slate' ? theme.stage : theme.tones[toast?.tone]?.fill;
    return (
        <View role="status" style={[styles.host, { bottom }]}>
            {toast && (
                <View style={[styles.toast, { backgroundColor: fill }]}>
                    <AppText size="small" tone="onFill" bold center>
                        {toast.text}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles(() => ({
    host: {
        position: 'absolute',
        left: GAP.medium,
        right: GAP.medium,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        paddingHorizontal: GAP.large,
        paddingVertical: GAP.small + GAP.tiny,
        borderRadius: CORNER.medium,
        ...CARD_LIFT,
    },
}));
