// A layout's picture; failing that, the copy kept for a favourite; failing that, its cover.
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { serverAddress } from '../../api/callServer';
import { PICTURE_RATIO } from '../../constants/library';
import { themedStyles } from '../../hooks/useTheme';
import { pictureVault } from '../../lib/pictureVault';
import LayoutCover from './LayoutCover';

/** `large` shows the full picture uncropped, and offline settles for the thumbnail. */
export default function LayoutPicture({ layout, large, coverScale = large ? 2 : 1, style }) {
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
        <View style={[styles.frame, style]}>
            {address ? (
                <Image
                    source={{ uri: substitutes[address] ?? address }}
                    accessibilityLabel={layout.title}
                    cachePolicy="memory-disk"
                    contentFit={large ? 'contain' : 'cover'}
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
    frame: { aspectRatio: PICTURE_RATIO, backgroundColor: theme.stage, overflow: 'hidden' },
    picture: { flex: 1 },
}));
