import { memo } from 'react';
import { View } from 'react-native';

import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP, TOUCH_SIZE } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Glyph from '../ui/Glyph';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';

export default memo(function MemberRow({ id, name, bonus, onOpen, onToggleBonus, ...tally }) {
    const { t, format } = useWords();
    const theme = useTheme();
    const styles = useStyles();
    const { stars, attacks, missedAttacks, starsShort, medals } = tally;
    const facts = [
        t('medals.starCount', { count: stars }),
        attacks !== undefined && t('medals.roster.attacks', { count: attacks }),
    ];

    return (
        <Row role="listitem" style={styles.row}>
            <Tappable style={styles.member} onPress={() => onOpen(id)}>
                <View style={styles.words}>
                    <AppText>{name}</AppText>
                    <AppText size="caption" tone="soft">
                        {facts.filter(Boolean).join(' · ')}
                    </AppText>
                    {(starsShort > 0 || missedAttacks > 0) && (
                        <Row wrap gap={GAP.tiny} style={styles.badges}>
                            {starsShort > 0 && (
                                <Badge
                                    tone="amber"
                                    text={t('medals.roster.short', { count: starsShort })}
                                />
                            )}
                            {missedAttacks > 0 && (
                                <Badge
                                    tone="red"
                                    text={t('medals.roster.missed', { count: missedAttacks })}
                                />
                            )}
                        </Row>
                    )}
                </View>
                <Row role="img" aria-label={t('plans.medals', { count: medals })} gap={GAP.tiny}>
                    <AppText bold>{format.number(medals)}</AppText>
                    <Glyph name="medal" size={14} tone="amber" />
                </Row>
            </Tappable>
            <IconAction
                role="checkbox"
                aria-checked={bonus}
                label={t('medals.roster.bonusFor', { name })}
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
    words: { flex: 1 },
    badges: { marginTop: GAP.tiny },
    gift: { borderWidth: 1, borderColor: theme.line },
    given: { borderColor: theme.primary, backgroundColor: theme.primary },
}));
