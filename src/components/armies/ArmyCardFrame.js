// The card of a library army or the player's own: name, `marks`, units, meters, then `actions`.
// On a low screen it only names the main units, so that Copy is in view.
import { View } from 'react-native';

import { OWN_METERS } from '../../constants/armies';
import { useCapacity, useLinkContents } from '../../hooks/useArmy';
import { useIsLow } from '../../hooks/useIsLow';
import { themedStyles } from '../../hooks/useTheme';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import MeterRow from './MeterRow';
import UnitLines from './UnitLines';

export default function ArmyCardFrame({ army, marks, actions, onOpen }) {
    const styles = useStyles();
    const contents = useLinkContents(army.gameLink);
    const capacity = useCapacity(army.level);
    const isBrief = useIsLow();

    return (
        <View style={styles.card} testID="army-card">
            <Tappable role="link" style={styles.opener} onPress={onOpen}>
                <View style={styles.heading}>
                    <Row>
                        <AppText size="heading" style={styles.name}>
                            {army.name}
                        </AppText>
                        <Glyph name="chevron-forward" size={18} />
                    </Row>
                    {marks}
                </View>
                <View style={styles.units}>
                    <UnitLines contents={contents} isBrief={isBrief} />
                </View>
                {!isBrief && (
                    <MeterRow names={OWN_METERS} contents={contents} capacity={capacity} />
                )}
            </Tappable>
            <Row gap={GAP.tiny} style={styles.actions}>
                {actions}
            </Row>
        </View>
    );
}

const INSET = GAP.small + GAP.tiny;

const useStyles = themedStyles((theme) => ({
    card: { flexGrow: 1, borderRadius: CORNER.medium, backgroundColor: theme.card, ...CARD_LIFT },
    opener: { flexGrow: 1, gap: INSET, paddingHorizontal: GAP.medium, paddingTop: INSET },
    heading: { gap: GAP.tiny },
    name: { flex: 1 },
    units: { flexGrow: 1, gap: 6 },
    actions: { paddingHorizontal: GAP.medium, paddingVertical: INSET },
}));
