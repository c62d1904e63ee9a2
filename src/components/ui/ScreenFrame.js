// Every screen stands in this frame, which owns the backdrop, the safe area and the keyboard.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../../hooks/useTheme';
import { GAP, READING_COLUMN } from '../../theme';

/**
 * By default the children scroll in one padded column. A screen that brings its own list passes
 * `scroll={false}`. `header` and `footer` stay in view above and below.
 */
export default function ScreenFrame({ scroll = true, scrollRef, header, footer, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const headerHeight = useContext(HeaderHeightContext);
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };

    return (
        <View style={[styles.frame, sides]}>
            {/* Android draws edge to edge, so like iOS it leaves the keyboard to the app. */}
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={headerHeight}
                style={styles.fill}
            >
                {header}
                {scroll ? (
                    <ScrollView
                        ref={scrollRef}
                        contentContainerStyle={styles.column}
                        keyboardShouldPersistTaps="handled"
                        keyboardDismissMode="interactive"
                    >
                        {children}
                    </ScrollView>
                ) : (
                    <View style={styles.fill}>{children}</View>
                )}
                {footer && (
                    <View style={styles.footerBar}>
                        <View style={styles.footer}>{footer}</View>
                    </View>
                )}
            </KeyboardAvoidingView>
            {!isAboveTabBar && (
                <View style={[{ height: insets.bottom }, footer && styles.underFooter]} />
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    frame: { flex: 1, backgroundColor: theme.ground },
    fill: { flex: 1 },
    column: { ...READING_COLUMN, flexGrow: 1, gap: GAP.medium, padding: GAP.medium },
    footerBar: { borderTopWidth: 1, borderColor: theme.line, backgroundColor: theme.card },
    underFooter: { backgroundColor: theme.card },
    footer: {
        ...READING_COLUMN,
        gap: GAP.small,
        paddingHorizontal: GAP.medium,
        paddingVertical: GAP.small,
    },
}));
