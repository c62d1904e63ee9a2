// The picture on its own, with pinch, pan and double-tap zoom. It is loaded on demand, with the
// gesture libraries, and has buttons too for a mouse or a screen reader.
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BASE_RATIO, PICTURE_RATIO } from '../../constants/library';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { useZoom } from '../../hooks/useZoom';
import { CORNER, GAP } from '../../theme';
import ModalLayers from '../app/ModalLayers';
import HeaderAction from '../ui/HeaderAction';
import Row from '../ui/Row';

/** `children` draw the whole picture, at the full width that they are given. */
export default function PictureZoom({ label, onClose, children }) {
    const { t } = useWords();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const stage = useWindowDimensions();
    const width = Math.min(stage.width, stage.height * PICTURE_RATIO);
    const height = width / PICTURE_RATIO;
    // It opens with the base as large as fits.
    const restingScale = Math.min(PICTURE_RATIO / BASE_RATIO, stage.height / height);
    const { gesture, transform, zoomBy } = useZoom(stage, { width, height }, restingScale);

    return (
        <Modal
            statusBarTranslucent
            animationType="fade"
            aria-label={label}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView style={styles.stage}>
                <GestureDetector gesture={gesture}>
                    <Animated.View style={[StyleSheet.absoluteFill, styles.centred]}>
                        <Animated.View
                            testID="zoomed-picture"
                            style={[styles.untouchable, { width }, transform]}
                        >
                            {children}
                        </Animated.View>
                    </Animated.View>
                </GestureDetector>
                <Row
                    style={[
                        styles.controls,
                        { top: insets.top + GAP.small, right: insets.right + GAP.small },
                    ]}
                >
                    <HeaderAction
                        icon="remove"
                        label={t('layouts.zoomOut')}
                        onPress={() => zoomBy(0.5)}
                    />
                    <HeaderAction
                        icon="add"
                        label={t('layouts.zoomIn')}
                        onPress={() => zoomBy(2)}
                    />
                    <HeaderAction icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
            </GestureHandlerRootView>
            <ModalLayers />
        </Modal>
    );
}

const useStyles = themedStyles((theme) => ({
    stage: { flex: 1, backgroundColor: theme.stage, overflow: 'hidden' },
    centred: { alignItems: 'center', justifyContent: 'center' },
    // A browser would drag the image itself instead of panning.
    untouchable: { pointerEvents: 'none' },
    controls: { position: 'absolute', borderRadius: CORNER.medium, backgroundColor: theme.scrim },
}));
