// A unit to choose: its glyph over its name, a `note` in one corner and its `count` in the other.
// The corners lie over the button, not in it, so that its spoken name holds all of its text.
import { View } from 'react-native';

import { themedStyles } from '../../../hooks/useTheme';
import { CORNER, GAP } from '../../../theme';
import AppText from '../../ui/AppText';
import Glyph from '../../ui/Glyph';
import Tappable from '../../ui/Tappable';
import UnitGlyph from '../UnitGlyph';
import { tileFontSizeOf } from './TileGrid';

/** `detail` stands under the name. The other props are a Tappable's. */
export default function UnitTile({
    unit,
    name,
    detail,
    note,
    count,
    isLocked,
    isPicked,
    ...props
}) {
    const styles = useStyles();
    return (
        <View style={styles.frame}>
            <Tappable
                style={[styles.tile, isLocked && styles.locked, isPicked && styles.picked]}
                {...props}
            >
                <UnitGlyph id={unit.gameId} kind={unit.kind} size={36} isMuted={isLocked} />
                <AppText
                    size="caption"
                    center
                    tone={isLocked ? 'soft' : undefined}
                    style={[styles.name, { fontSize: tileFontSizeOf(name) }]}
                >
                    {name}
                </AppText>
                {Boolean(detail) && (
                    <AppText size="caption" center tone="soft" style={styles.name}>
                        {detail}
                    </AppText>
                )}
            </Tappable>
            {isLocked ? (
                <Glyph name="lock-closed" size={13} style={styles.note} />
            ) : (
                <AppText aria-hidden size="caption" tone="soft" style={styles.note}>
                    {note}
                </AppText>
            )}
            {count > 0 && (
                <View aria-hidden style={styles.count}>
                    <AppText size="caption" bold center tone="onFill">
                        {count}
                    </AppText>
                </View>
            )}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    frame: { flexGrow: 1, userSelect: 'none' },
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: 2,
        paddingTop: 6,
        paddingBottom: GAP.tiny,
        borderWidth: 2,
        borderColor: theme.line,
        borderRadius: CORNER.small,
        backgroundColor: theme.card,
    },
    locked: { borderStyle: 'dashed', backgroundColor: 'transparent' },
    picked: { borderColor: theme.tones.violet.ink },
    name: { maxWidth: '100%', lineHeight: 14 },
    note: { position: 'absolute', top: 3, left: 4, pointerEvents: 'none' },
    count: {
        position: 'absolute',
        top: 0,
        right: 0,
        pointerEvents: 'none',
        minWidth: 22,
        paddingHorizontal: GAP.tiny,
        paddingVertical: 1,
        borderTopRightRadius: CORNER.small,
        borderBottomLeftRadius: CORNER.small,
        backgroundColor: theme.primary,
    },
}));
