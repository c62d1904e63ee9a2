// A line in a list: a title and one more line. `trailing` stands beside the pressable part.
import { StyleSheet, View } from 'react-native';

import { GAP, TOUCH_SIZE } from '../../theme';
import Glyph from './Glyph';
import Row from './Row';
import RowLabel from './RowLabel';
import Tappable from './Tappable';

export default function ListRow({
    title,
    detail,
    icon,
    tone,
    leading,
    trailing,
    onPress,
    ...props
}) {
    const Body = onPress ? Tappable : View;
    return (
        <Row>
            <Body style={styles.body} {...(onPress && { onPress: () => onPress() })} {...props}>
                {leading ?? (icon && <Glyph name={icon} size={22} tone={tone} />)}
                <RowLabel label={title} hint={detail} hintSize="small" />
                {onPress && trailing === undefined && <Glyph name="chevron-forward" size={18} />}
            </Body>
            {trailing}
        </Row>
    );
}

const styles = StyleSheet.create({
    body: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.small + GAP.tiny,
    },
});
