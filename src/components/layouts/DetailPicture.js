// Layout Detail's large picture, which opens to zoom.
import { Suspense, lazy, useState } from 'react';
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';
import LayoutPicture from './LayoutPicture';

const PictureZoom = lazy(() => import('./PictureZoom'));

export default function DetailPicture({ layout }) {
    const { t } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const [isZooming, setZooming] = useState(false);

    const picture = <LayoutPicture large layout={layout} style={styles.picture} />;
    if (!layout.imageUrl) return picture;
    return (
        <View>
            <Tappable label={t('layouts.zoom')} onPress={() => setZooming(true)}>
                {picture}
                <View style={styles.hint}>
                    <Glyph name="expand" color={theme.onFill} />
                </View>
            </Tappable>
            <Suspense>
                {isZooming && <PictureZoom layout={layout} onClose={() => setZooming(false)} />}
            </Suspense>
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
