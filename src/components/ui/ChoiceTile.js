// One choice: a bordered tile that fills when picked.
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP, TOUCH_SIZE } from '../../theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

/**
 * An option is `{value, title, label?, icon?, tone?, count?, showsCount?}`. `label` is read aloud in place of the
 * title. A `count` of 0 draws the tile hollow: it can be picked, but nothing is there.
 */
export default function ChoiceTile({ option, isPicked, role = 'radio', style, ...props }) {
    const { format } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const isHollow = option.count === 0 && !isPicked;
    const ink = isPicked ? 'onFill' : isHollow ? 'soft' : undefined;

    return (
        <Tappable
            role={role}
            aria-checked={isPicked}
            label={option.label ?? option.title}
            style={[styles.tile, isHollow && styles.hollow, isPicked && styles.picked, style]}
            {...props}
        >
            {option.icon && (
                <Glyph
                    name={option.icon}
                    size={16}
                    tone={isHollow ? undefined : option.tone}
                    color={isPicked ? theme.onFill : undefined}
                />
            )}
            <AppText size="small" center bold={!isHollow} tone={ink} style={styles.title}>
                {option.title}
            </AppText>
            {option.count > 0 && option.showsCount && (
                <AppText size="caption" tone={isPicked ? 'onFill' : 'soft'}>
                    {format.number(option.count)}
                </AppText>
            )}
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    tile: {
        minWidth: TOUCH_SIZE,
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: GAP.small + GAP.tiny,
        borderWidth: 1,
        borderColor: theme.line,
        borderRadius: CORNER.small,
        backgroundColor: theme.card,
    },
    hollow: { borderStyle: 'dashed', borderColor: theme.fieldLine, backgroundColor: 'transparent' },
    picked: { borderColor: theme.primary, backgroundColor: theme.primary },
    title: { flexShrink: 1 },
}));
