// Shown whole and never cropped, since a curator vouches for all of it.
import { Image } from 'expo-image';
import { useState } from 'react';

import { PICTURE_RATIO } from '../../constants/library';
import { useWaitingPicture } from '../../hooks/useReviewQueue';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import Notice from '../ui/Notice';

export default function WaitingPicture({ path, label, onShown }) {
    const { t } = useWords();
    const styles = useStyles();
    const source = useWaitingPicture(path);
    const [hasFailed, setFailed] = useState(false);

    if (hasFailed) {
        const retry = { title: t('common.retry'), onPress: () => setFailed(false) };
        return <Notice tone="red" text={t('queue.pictureFailed')} action={retry} />;
    }
    return (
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
}

const useStyles = themedStyles((theme) => ({
    // It runs to the screen's edges, past the padding of the column that it stands in.
    picture: {
        aspectRatio: PICTURE_RATIO,
        marginTop: -GAP.medium,
        marginHorizontal: -GAP.medium,
        backgroundColor: theme.stage,
    },
}));
