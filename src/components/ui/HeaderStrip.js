// A row of controls that continues the slate header. Pass it as ScreenFrame's `header`.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { READING_WIDTH } from '../../theme';

export default function HeaderStrip(props) {
    const styles = useStyles();
    return (
        <View style={styles.bar}>
            <View style={styles.controls} {...props} />
        </View>
    );
}

const useStyles = themedStyles((theme) => ({
    bar: { backgroundColor: theme.bar },
    controls: { flexDirection: 'row', width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' },
}));
