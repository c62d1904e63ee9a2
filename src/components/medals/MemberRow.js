import { memo } from 'react';
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import MemberTally from './MemberTally';

export default memo(function MemberRow({ id, medals, bonus, onOpen, onToggleBonus, ...tally }) {
    const { t, format } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const Body = onOpen ? Tappable : View;

    return (
        <Row role="listitem" style={styles.row}>
            <Body style={styles.member} {...(onOpen && { onPress: () => onOpen(id) })}>
                <MemberTally {...tally} />
                <Row role="img" aria-label={t('plans.medals', { count: medals })} gap={GAP.tiny}>
                    <AppText bold>{format.number(medals)}</AppText>
                    <Glyph name="medal" size={14} tone="amber" />
                </Row>
            </Body>
            <IconAction
                role="checkbox"
                aria-checked={bonus}
                label={t('medals.roster.bonusFor', { name: tally.name })}
                icon={bonus ? 'gift' : 'gift-outline'}
                color={bonus ? theme.onFill : undefined}
                style={[styles.gift, bonus && styles.given]}
                onPress={() => onToggleBonus(id)}
            />
        </Row>
    );
});

const useStyles = themedStyles((theme) => ({
    row: {
        gap: GAP.medium,
        paddingVertical: GAP.small,
        borderTopWidth: 1,
        borderColor: theme.line,
    },
    member: {
        flex: 1,
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP.small,
    },
    gift: { borderWidth: 1, borderColor: theme.line },
    given: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
