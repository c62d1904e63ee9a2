import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

export default function WarScore({ sides }) {
    const { t, format } = useWords();
    const styles = useStyles();
    return (
        <Row style={styles.sides}>
            {sides.map(({ tag, name, stars, destruction }) => (
                <View key={tag} accessible style={styles.side}>
                    <AppText size="title">{t('war.stars', { stars })}</AppText>
                    <AppText size="caption" tone="soft">
                        {t('war.destruction', { destruction: format.number(destruction) })}
                    </AppText>
                    <AppText size="small" bold center>
                        {name}
                    </AppText>
                </View>
            ))}
        </Row>
    );
}

const useStyles = themedStyles((theme) => ({
    sides: { alignItems: 'stretch' },
    side: {
        flex: 1,
        alignItems: 'center',
        padding: GAP.small,
        borderRadius: CORNER.small,
        backgroundColor: theme.ground,
    },
}));
