// An icon on a round ground in one of the theme's tones.
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { CORNER } from '../../theme';
import Glyph from './Glyph';

export default function IconDisc({ icon, tone, size }) {
    const theme = useTheme();
    const disc = {
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: CORNER.round,
        backgroundColor: theme.tones[tone].fill,
    };
    return (
        <View style={disc}>
            <Glyph name={icon} size={size / 2} color={theme.onFill} />
        </View>
    );
}
