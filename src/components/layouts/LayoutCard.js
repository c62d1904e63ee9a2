// Nothing lies on the picture: a player chooses a base by looking at it.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { SCREEN } from '../../constants/screens';
import { useIsAskedAbout } from '../../hooks/useOpenQuestion';
import { themedStyles } from '../../hooks/useTheme';
import { useSession } from '../../store/session';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import CopyButton from '../library/CopyButton';
import HeartButton from '../library/HeartButton';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import LayoutCardWords from './LayoutCardWords';
import LayoutPicture, { ratioOf } from './LayoutPicture';
import OpenQuestion from './OpenQuestion';
import ScreenshotOffer from './ScreenshotOffer';

export const LAYOUT_CARD_WIDTH = 138;
const LARGE_CARD_WIDTH = 280;
export const layoutCardWidth = (large) => (large ? LARGE_CARD_WIDTH : LAYOUT_CARD_WIDTH);

// On a narrower phone the longest word for Copy would touch the edges of its button.
const ROOMY_PHONE_WIDTH = 350;

/** `showsLevel` is for lists that mix levels, and `copiedAt` for the list of copies. */
export default memo(function LayoutCard({ layout, large, showsLevel, copiedAt }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const isAsked = useIsAskedAbout(layout);
    // A guest cannot send one, and finds the offer in the detail.
    const offersScreenshot = useSession(({ token }) => Boolean(token) && !layout.imageUrl);
    const isNarrow = useWindowDimensions().width < ROOMY_PHONE_WIDTH && !large;

    return (
        <View style={styles.card} testID="layout-card">
            <View style={styles.grown}>
                <Tappable
                    role="link"
                    style={styles.grown}
                    onPress={() => navigation.navigate(SCREEN.layoutDetail, { id: layout.id })}
                >
                    <LayoutPicture layout={layout} large={large} />
                    <LayoutCardWords {...{ layout, large, showsLevel, copiedAt }} />
                </Tappable>
                {(isAsked || offersScreenshot) && (
                    <View style={styles.overlay}>
                        <View style={[styles.pictureRoom, { aspectRatio: ratioOf(layout, large) }]}>
                            {offersScreenshot && <ScreenshotOffer layout={layout} />}
                        </View>
                        {isAsked && <OpenQuestion onCard isStacked={!large} />}
                    </View>
                )}
            </View>
            <Row gap={0} style={styles.actions}>
                <CopyButton
                    compact
                    itemType="layout"
                    item={layout}
                    icon={large ? 'copy' : null}
                    size={isNarrow ? 'caption' : undefined}
                    style={styles.copy}
                />
                <HeartButton itemType="layout" item={layout} />
            </Row>
        </View>
    );
});

const useStyles = themedStyles((theme) => ({
    card: {
        flexGrow: 1,
        borderRadius: CORNER.medium,
        backgroundColor: theme.card,
        overflow: 'hidden',
        ...CARD_LIFT,
    },
    grown: { flexGrow: 1 },
    overlay: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        right: 0,
        pointerEvents: 'box-none',
    },
    pictureRoom: { pointerEvents: 'box-none' },
    actions: { padding: GAP.small, paddingTop: GAP.tiny, paddingRight: 2 },
    copy: { flex: 1, paddingHorizontal: GAP.tiny },
}));
