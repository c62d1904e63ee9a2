import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { CATEGORY_LOOK } from '../../constants/library';
import { SCREEN } from '../../constants/screens';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import CopyButton from '../library/CopyButton';
import CopyCount from '../library/CopyCount';
import HeartButton from '../library/HeartButton';
import NewMark from '../library/NewMark';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import LayoutPicture from './LayoutPicture';

export const LAYOUT_CARD_WIDTH = 138;
// On a narrower phone the longest word for Copy would touch the edges of its button.
const ROOMY_PHONE_WIDTH = 350;

/** `showsLevel` is for lists that mix levels. */
export default memo(function LayoutCard({ layout, showsLevel }) {
    const { t, terms } = useWords();
    const styles = useStyles();
    const navigation = useNavigation();
    const isNarrow = useWindowDimensions().width < ROOMY_PHONE_WIDTH;
    const notes = [
        showsLevel && terms.level(layout.village, layout.level),
        layout.village === 'capital' && `${terms.capitalHall(layout.level)} ${layout.hall}`,
        ...layout.traits.map((trait) => t(`layouts.traits.${trait}`)),
    ].filter(Boolean);

    return (
        <View style={styles.card} testID="layout-card">
            <Tappable
                role="link"
                style={styles.opener}
                onPress={() => navigation.navigate(SCREEN.layoutDetail, { id: layout.id })}
            >
                <LayoutPicture layout={layout} />
                <View style={styles.words}>
                    <AppText size="small" bold numberOfLines={2}>
                        {layout.title}
                    </AppText>
                    <AppText size="caption" tone="soft" numberOfLines={2}>
                        <AppText size="caption" bold tone={CATEGORY_LOOK[layout.category]?.tone}>
                            {t(`layouts.categories.${layout.category}`)}
                        </AppText>
                        {notes.map((note) => ` · ${note}`).join('')}
                    </AppText>
                </View>
                <Row wrap spread gap={GAP.tiny} style={styles.corners}>
                    <CopyCount item={layout} tone="onFill" style={styles.count} />
                    <NewMark item={layout} />
                </Row>
            </Tappable>
            <Row gap={0} style={styles.actions}>
                <CopyButton
                    compact
                    itemType="layout"
                    item={layout}
                    icon={null}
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
    opener: { flexGrow: 1 },
    words: { flexGrow: 1, paddingHorizontal: 10, paddingTop: GAP.small },
    // The base is a diamond, which leaves the picture's corners free.
    corners: { position: 'absolute', top: 6, left: 6, right: 6 },
    count: {
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: CORNER.tiny,
        backgroundColor: theme.scrim,
    },
    actions: { padding: GAP.small, paddingRight: 2 },
    copy: { flex: 1, paddingHorizontal: GAP.tiny },
}));
