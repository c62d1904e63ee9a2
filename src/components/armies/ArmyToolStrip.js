// The ways to armies outside the library, as a strip that continues the header.
import { useNavigation } from '@react-navigation/native';

import { SCREEN } from '../../constants/screens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import HeaderStrip from '../ui/HeaderStrip';
import Tappable from '../ui/Tappable';

const TOOLS = [
    [SCREEN.armyCheck, 'link'],
    [SCREEN.armyBuilder, 'hammer'],
    [SCREEN.myArmies, 'bookmark'],
];

export default function ArmyToolStrip() {
    const { t } = useWords();
    const styles = useStyles();
    const theme = useTheme();
    const navigation = useNavigation();
    return (
        <HeaderStrip>
            {TOOLS.map(([screen, icon]) => (
                <Tappable
                    key={screen}
                    style={styles.tool}
                    onPress={() => navigation.navigate(screen)}
                >
                    <Glyph name={icon} size={18} color={theme.onBarSoft} />
                    <AppText size="caption" tone="onFill" bold center>
                        {t(`armies.tools.${screen}`)}
                    </AppText>
                </Tappable>
            ))}
        </HeaderStrip>
    );
}

const useStyles = themedStyles(() => ({
    tool: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        alignItems: 'center',
        gap: 2,
        paddingBottom: GAP.small,
    },
}));
