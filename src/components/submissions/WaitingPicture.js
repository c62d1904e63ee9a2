// Shown whole and never cropped, since a curator vouches for all of it.
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { PICTURE_RATIO } from '../../constants/library';
import { useWaitingPicture } from '../../hooks/useReviewQueue';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import ZoomOnDemand from '../layouts/ZoomOnDemand';
import Notice from '../ui/Notice';
import Tappable from '../ui/Tappable';

export default function WaitingPicture({ path, label, onShown }) {
    const { t } = useWords();
    const styles = useStyles();
    const source = useWaitingPicture(path);
    const [hasFailed, setFailed] = useState(false);
    const [isZooming, setZooming] = useState(false);

    if (hasFailed) {
        const retry = { title: t('common.retry'), onPress: () => setFailed(false) };
        return <Notice tone="red" text={t('queue.pictureFailed')} action={retry} />;
    }
    const picture = (
        <Image
            source={source}
            accessibilityLabel={label}
            cachePolicy="none"
            contentFit="contain"
            style={styles.picture}
            onLoad={onShown}
            onError={() => setFailed(true)}
        />
    );
    return (
        <View style={styles.edgeToEdge}>
            <Tappable label={t('layouts.zoom')} onPress={() => setZooming(true)}>
                {picture}
            </Tappable>
            {isZooming && (
                <ZoomOnDemand label={label} onClose={() => setZooming(false)}>
                    {picture}
                </ZoomOnDemand>
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    // It runs to the screen's edges, past the padding of the column that it stands in.
    edgeToEdge: { marginTop: -GAP.medium, marginHorizontal: -GAP.medium },
    picture: { aspectRatio: PICTURE_RATIO, backgroundColor: theme.stage },
}));
