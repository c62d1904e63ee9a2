// The camera in the corner of a card's cover.
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { SCREEN } from '../../constants/screens';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP, TOUCH_SIZE } from '../../theme';
import Glyph from '../ui/Glyph';
import Tappable from '../ui/Tappable';

export default function ScreenshotOffer({ layout }) {
    const { t } = useWords();
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Tappable
            label={`${t('submit.addScreenshot')}: ${layout.title}`}
            style={styles.target}
            onPress={() => navigation.navigate(SCREEN.submit, { layoutId: layout.id })}
        >
            <View style={styles.disc}>
                <Glyph name="camera-outline" size={18} />
            </View>
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    target: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        alignItems: 'flex-end',
        justifyContent: 'flex-end',
        padding: GAP.tiny,
    },
    disc: { padding: 6, borderRadius: TOUCH_SIZE, backgroundColor: theme.card },
}));
