// A unit, spell, hero, pet, piece or building as a glyph on a tile in its kind's colour.
// It is decoration: the name always stands beside it.
import { loadAsync } from 'expo-font';
import { memo, useEffect } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';

import GLYPHS from '../../assets/unit-glyphs.json';
import FONT_FILE from '../../assets/unit-glyphs.ttf';
import { KIND_TONE } from '../../constants/armies';
import { useTheme } from '../../hooks/useTheme';

const FONT = 'UnitGlyphs';
const KINDS = Object.keys(GLYPHS);

const useIsFontLoaded = create(() => false);
let loading = null;

/** Tiles stay plain until the font is there. After a failure, the next tile to appear asks again. */
function loadFont() {
    loading ??= loadAsync(FONT, FONT_FILE).then(
        () => useIsFontLoaded.setState(true, true),
        () => (loading = null),
    );
}

const kindOf = (id) => KINDS.find((kind) => id in GLYPHS[kind].byId);

/** `id` is the game's. `kind`, from the tables' row, picks the glyph of one newer than the font. */
export default memo(function UnitGlyph({ id, kind: given, size = 32, isMuted, style }) {
    const theme = useTheme();
    const isFontLoaded = useIsFontLoaded();
    useEffect(loadFont, []);

    const kind = kindOf(id) ?? given;
    const { byId, fallback } = GLYPHS[kind] ?? GLYPHS.troop;
    const { fill, soft, ink } = theme.tones[(!isMuted && KIND_TONE[kind]) || 'slate'];
    const tile = {
        width: size,
        height: size,
        lineHeight: size,
        fontSize: Math.round(size * 0.78),
        borderRadius: size / 4,
        color: isMuted ? ink : theme.onFill,
        backgroundColor: isMuted ? soft : fill,
    };

    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            style={[styles.tile, isFontLoaded && styles.drawn, tile, style]}
        >
            {isFontLoaded && String.fromCharCode(byId[id] ?? fallback)}
        </Text>
    );
});

const styles = StyleSheet.create({
    tile: {
        flexShrink: 0,
        overflow: 'hidden',
        textAlign: 'center',
        includeFontPadding: false,
        userSelect: 'none',
    },
    drawn: { fontFamily: FONT },
});
