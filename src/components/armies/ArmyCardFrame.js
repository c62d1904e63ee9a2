// The card of a library army or the player's own: its name and a `verdict`, its units and a `notice`,
// and then its `marks` and `actions`.
import { View } from 'react-native';

import { useLinkedArmy } from '../../hooks/useArmy';
import { useIsLow } from '../../hooks/useIsLow';
import { themedStyles } from '../../hooks/useTheme';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import ArmySummary from './ArmySummary';

export default function ArmyCardFrame({ army, verdict, notice, marks, actions, onOpen }) {
    const styles = useStyles();
    const { contents } = useLinkedArmy(army.gameLink);

    return (
        <View style={styles.card} testID="army-card">
            <Tappable role="link" style={styles.opener} onPress={onOpen}>
                <Row gap={GAP.tiny}>
                    <AppText bold numberOfLines={2} style={styles.name}>
                        {army.name}
                    </AppText>
                    {verdict}
                    <Glyph name="chevron-forward" size={18} />
                </Row>
                <ArmySummary contents={contents} isBrief={useIsLow()} />
                {notice}
            </Tappable>
            <Row wrap gap={GAP.tiny} style={styles.foot}>
                <View style={styles.marks}>{marks}</View>
                {actions}
            </Row>
        </View>
    );
}

const INSET = GAP.small + GAP.tiny;

const useStyles = themedStyles((theme) => ({
    card: { flexGrow: 1, borderRadius: CORNER.medium, backgroundColor: theme.card, ...CARD_LIFT },
    opener: { flexGrow: 1, gap: 6, paddingHorizontal: INSET, paddingTop: GAP.small },
    // A flex child is otherwise as wide as its longest word, and a name may be one long word.
    name: { flex: 1, minWidth: 0 },
    foot: { justifyContent: 'flex-end', paddingHorizontal: INSET, paddingVertical: GAP.small },
    marks: { flexGrow: 1, flexShrink: 1, flexBasis: 70, alignItems: 'flex-start', gap: 2 },
}));
