// A panel over the screen, for one short task: at the foot of a phone, in the middle of a tablet.
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useIsWide';
import { useOwnPress } from '../../hooks/useOwnPress';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP, READING_COLUMN } from '../../theme';
import ModalLayers from '../app/ModalLayers';
import AppText from './AppText';
import IconAction from './IconAction';
import Row from './Row';

/**
 * It is open for as long as it is mounted. `tall` keeps its height steady around a list. A form passes
 * `scroll`, so that its buttons stay within reach above the keyboard. A `footer` does not scroll.
 */
export default function BottomSheet({ title, tall, scroll, footer, onClose, children }) {
    const { t } = useWords();
    const styles = useStyles();
    const isWide = useIsWide();
    const insets = useSafeAreaInsets();
    const paddingBottom = GAP.medium + insets.bottom;
    const closeFromBackdrop = useOwnPress(onClose);

    return (
        <Modal
            transparent
            statusBarTranslucent
            animationType="fade"
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[styles.scrim, { paddingTop: insets.top }, isWide && styles.middle]}
            >
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    style={StyleSheet.absoluteFill}
                    onPress={closeFromBackdrop}
                />
                <View
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.sheet,
                        tall && styles.tall,
                        isWide ? styles.dialog : { paddingBottom },
                    ]}
                >
                    <Row>
                        <AppText size="heading" role="heading" aria-level={2} style={styles.title}>
                            {title}
                        </AppText>
                        <IconAction icon="close" label={t('common.close')} onPress={onClose} />
                    </Row>
                    {scroll ? (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            style={styles.scroller}
                            contentContainerStyle={styles.form}
                        >
                            {children}
                        </ScrollView>
                    ) : (
                        children
                    )}
                    {footer}
                </View>
            </KeyboardAvoidingView>
            <ModalLayers />
        </Modal>
    );
}

const useStyles = themedStyles((theme) => ({
    scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
    sheet: {
        ...READING_COLUMN,
        maxHeight: '88%',
        gap: GAP.small + GAP.tiny,
        padding: GAP.medium,
        paddingTop: GAP.small,
        borderTopLeftRadius: CORNER.large,
        borderTopRightRadius: CORNER.large,
        backgroundColor: theme.card,
    },
    middle: { justifyContent: 'center' },
    dialog: { maxWidth: 480, maxHeight: '70%', borderRadius: CORNER.large },
    // It reaches past the fields, whose focus ring it would clip.
    scroller: { marginHorizontal: -GAP.tiny },
    form: { gap: GAP.small + GAP.tiny, paddingHorizontal: GAP.tiny },
    tall: { height: '88%' },
    title: { flex: 1, minWidth: 0 },
}));
