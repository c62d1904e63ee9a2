// A card, with an optional title and something at the title's far end.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { CARD_LIFT, CORNER, GAP } from '../../theme';
import AppText from './AppText';
import Row from './Row';

export default function Panel({ title, aside, style, children, ...props }) {
    const styles = useStyles();
    return (
        <View style={[styles.panel, style]} {...props}>
            {Boolean(title) && (
                <Row spread>
                    <AppText bold role="heading" aria-level={2} style={styles.title}>
                        {title}
                    </AppText>
                    {aside}
                </Row>
            )}
            {children}
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    panel: {
        gap: GAP.small + GAP.tiny,
        padding: GAP.medium,
        borderRadius: CORNER.medium,
        backgroundColor: theme.card,
        ...CARD_LIFT,
    },
    title: { flexShrink: 1 },
}));
