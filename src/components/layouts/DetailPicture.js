// Layout Detail's large picture, which opens to zoom.
import { useState } from 'react';
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import { loadedOnDemand } from '../app/loadedOnDemand';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';
import LayoutPicture from './LayoutPicture';

const PictureZoom = loadedOnDemand(() => import('./PictureZoom'));

export default function DetailPicture({ layout }) {
    const { t } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const [isZooming, setZooming] = useState(false);

    const picture = (
        <LayoutPicture large whole={!layout.imageUrl} layout={layout} style={styles.picture} />
    );
    if (!layout.imageUrl) return picture;
    return (
        <View>
            <Tappable label={t('layouts.zoom')} onPress={() => setZooming(true)}>
                {picture}
                <View style={styles.hint}>
                    <Glyph name="expand" color={theme.onFill} />
                </View>
            </Tappable>
            {isZooming && <PictureZoom layout={layout} onClose={() => setZooming(false)} />}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    picture: { borderRadius: CORNER.medium },
    hint: {
        position: 'absolute',
        right: GAP.small,
        bottom: GAP.small,
        padding: GAP.small,
        borderRadius: CORNER.small,
        backgroundColor: theme.scrim,
    },
}));
