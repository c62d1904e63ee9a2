// A layout's picture or, if it has none, its cover.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BASE_RATIO, PICTURE_RATIO } from '../../constants/library';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import LayoutCover from './LayoutCover';
import RetriedImage from './RetriedImage';

/** A large cover has less to show than a base, so it takes less room. */
export const ratioOf = (layout, large) => (large && !layout.imageUrl ? PICTURE_RATIO : BASE_RATIO);

/**
 * It is cropped to the base, unless `whole`. `large` draws the full size over the thumbnail, which
 * comes sooner and is what is left offline. Below a `coverScale` of 1 there is no room for words.
 */
export default function LayoutPicture({ layout, large, whole, coverScale = large ? 2 : 1, style }) {
    const { t } = useWords();
    const styles = useStyles();
    const [failures, setFailures] = useState({});
    const paths = [...new Set([layout.thumbUrl, large && layout.imageUrl])].filter(Boolean);
    const frame = [
        styles.frame,
        { aspectRatio: whole ? PICTURE_RATIO : ratioOf(layout, large) },
        style,
    ];

    if (paths.length === 0) {
        return (
            <View style={frame}>
                <LayoutCover layout={layout} scale={coverScale} />
            </View>
        );
    }
    return (
        <View style={frame}>
            {paths.every((path) => failures[path]) && (
                <View style={[StyleSheet.absoluteFill, styles.failure]}>
                    <Glyph name="cloud-offline-outline" size={24} />
                    {coverScale >= 1 && (
                        <AppText size="caption" tone="soft" center maxFontSizeMultiplier={1.2}>
                            {t('layouts.pictureFailed')}
                        </AppText>
                    )}
                </View>
            )}
            {paths.map((path, index) => (
                <RetriedImage
                    key={path}
                    path={path}
                    label={index === 0 ? layout.title : ''}
                    contentFit={whole ? 'contain' : 'cover'}
                    onOutcome={(hasFailed) =>
                        setFailures((known) =>
                            Boolean(known[path]) === hasFailed
                                ? known
                                : { ...known, [path]: hasFailed },
                        )
                    }
                />
            ))}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    frame: { backgroundColor: theme.sunken, overflow: 'hidden' },
    failure: { alignItems: 'center', justifyContent: 'center', gap: GAP.tiny, padding: GAP.small },
}));
