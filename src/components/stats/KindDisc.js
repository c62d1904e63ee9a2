// The round mark of a player or a clan.
import { View } from 'react-native';

import { KIND_LOOK } from '../../constants/stats';
import { useTheme } from '../../hooks/useTheme';
import { CORNER } from '../../theme';
import Glyph from '../ui/Glyph';

export default function KindDisc({ kind, size }) {
    const theme = useTheme();
    const { icon, tone } = KIND_LOOK[kind];
    const disc = {
        padding: size / 4,
        borderRadius: CORNER.round,
        backgroundColor: theme.tones[tone].fill,
    };
    return (
        <View style={disc}>
            <Glyph name={icon} size={size / 2} color={theme.onFill} />
        </View>
    );
}
