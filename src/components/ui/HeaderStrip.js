// A row of controls that continues the slate header. Pass it as ScreenFrame's `header`.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { READING_COLUMN } from '../../theme';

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
    controls: { ...READING_COLUMN, flexDirection: 'row' },
}));
