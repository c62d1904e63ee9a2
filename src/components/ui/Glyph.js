// An Ionicons icon. It is decoration: the control around it carries the label.
import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../hooks/useTheme';

export default function Glyph({ name, size = 20, tone, color, style }) {
    const theme = useTheme();
    const ink = color ?? theme.tones[tone]?.ink ?? theme.inkSoft;
    return <Ionicons aria-hidden name={name} size={size} color={ink} style={style} />;
}
