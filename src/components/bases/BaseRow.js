// One base in a list, as a card: what it is on the left, and `actions` such as Copy on the right.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { CARD_LIFT, CORNER, GAP, TOUCH_SIZE } from '../../theme';
import LayoutPicture from '../layouts/LayoutPicture';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';

/** With `onPress` its left part can be pressed, and takes the remaining props. */
export default function BaseRow({ title, place, pictured, leading, actions, children, ...props }) {
    const styles = useStyles();
    const Body = props.onPress ? Tappable : View;
    const hasPicture = Boolean(pictured?.thumbUrl);
    return (
        <Row wrap gap={GAP.tiny} style={styles.card} testID="base-row">
            <Body
                style={[styles.body, hasPicture && styles.wideBody]}
                {...(props.onPress && { role: 'link', ...props })}
            >
                {leading}
                {hasPicture && (
                    <LayoutPicture layout={pictured} coverScale={0.5} style={styles.picture} />
                )}
                <View style={styles.words}>
                    <AppText bold numberOfLines={2}>
                        {title}
                    </AppText>
                    {Boolean(place) && place !== title && (
                        <AppText size="small" tone="soft">
                            {place}
                        </AppText>
                    )}
                    {children}
                </View>
            </Body>
            {actions && <Row gap={GAP.tiny}>{actions}</Row>}
        </Row>
    );
}

const INSET = GAP.small + GAP.tiny;

const useStyles = themedStyles((theme) => ({
    card: {
        justifyContent: 'flex-end',
        padding: INSET,
        borderRadius: CORNER.medium,
        backgroundColor: theme.card,
        ...CARD_LIFT,
    },
    // Where the words would get less room than this, the actions move under them.
    body: {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 160,
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.small + 2,
    },
    wideBody: { flexBasis: 200 },
    picture: { width: 72, borderRadius: CORNER.small },
    words: { flex: 1, gap: 2 },
}));
