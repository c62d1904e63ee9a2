import { StyleSheet, View } from 'react-native';

import { PICTURE_LIMIT_MB } from '../../../core/curation/limits.js';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import LayoutPicture from '../layouts/LayoutPicture';
import ActionButton from '../ui/ActionButton';
import Labelled from '../ui/Labelled';
import Row from '../ui/Row';

/** `address` is one of our pictures, or a publisher's, which the app never loads. */
export default function ScreenshotField({ address, busy, error, onPick, onRemove }) {
    const { t } = useWords();
    const label = t('layoutEditor.screenshot');
    const isOurs = address?.startsWith('/');
    const hint =
        address && !isOurs
            ? t('layoutEditor.unfetched', { address })
            : t('layoutEditor.screenshotHint', { limit: PICTURE_LIMIT_MB });

    return (
        <Labelled label={label} hint={!isOurs && hint} error={error}>
            <Row gap={GAP.medium}>
                {isOurs && (
                    <LayoutPicture
                        large
                        layout={{ imageUrl: address, title: label }}
                        style={styles.picture}
                    />
                )}
                <View style={styles.actions}>
                    <ActionButton
                        compact
                        kind="secondary"
                        icon={address ? undefined : 'image-outline'}
                        title={t(
                            isOurs
                                ? 'layoutEditor.changeScreenshot'
                                : 'layoutEditor.pickScreenshot',
                        )}
                        busy={busy}
                        onPress={onPick}
                    />
                    {address && (
                        <ActionButton
                            compact
                            kind="plain"
                            title={t('common.remove')}
                            disabled={busy}
                            onPress={onRemove}
                        />
                    )}
                </View>
            </Row>
        </Labelled>
    );
}

const styles = StyleSheet.create({
    // Small, so that the category stays in view below it.
    picture: { width: '45%', borderRadius: CORNER.small },
    actions: { flex: 1, gap: GAP.tiny },
});
