// A layout's picture; failing that, the copy kept for a favourite; failing that, its cover.
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { serverAddress } from '../../api/callServer';
import { BASE_RATIO, PICTURE_RATIO } from '../../constants/library';
import { themedStyles } from '../../hooks/useTheme';
import { pictureVault } from '../../lib/pictureVault';
import LayoutCover from './LayoutCover';

/** It is cropped to the base, unless `whole`. `large` settles for the thumbnail offline. */
export default function LayoutPicture({ layout, large, whole, coverScale = large ? 2 : 1, style }) {
    const styles = useStyles();
    const paths = [large && layout.imageUrl, layout.thumbUrl].filter(Boolean);
    // What to show in place of each address that failed: a kept copy, or null.
    const [substitutes, setSubstitutes] = useState({});

    const address = paths.map(serverAddress).find((url) => substitutes[url] !== null);
    async function giveWay() {
        const kept =
            address in substitutes ? null : await pictureVault.find(address).catch(() => null);
        setSubstitutes((known) => ({ ...known, [address]: kept }));
    }

    return (
        <View style={[styles.frame, whole && styles.whole, style]}>
            {address ? (
                <Image
                    source={{ uri: substitutes[address] ?? address }}
                    accessibilityLabel={layout.title}
                    cachePolicy="memory-disk"
                    contentFit={whole ? 'contain' : 'cover'}
                    style={styles.picture}
                    onError={giveWay}
                />
            ) : (
                <LayoutCover layout={layout} scale={coverScale} />
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    frame: { aspectRatio: BASE_RATIO, backgroundColor: theme.stage, overflow: 'hidden' },
    whole: { aspectRatio: PICTURE_RATIO },
    picture: { flex: 1 },
}));
