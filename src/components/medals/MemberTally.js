// A member's name and record. It is not redrawn when only their medals change.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Row from '../ui/Row';

export default memo(function MemberTally({
    name,
    stars,
    attacks,
    missedAttacks,
    starsShort,
    note,
}) {
    const { t } = useWords();
    const facts = [
        t('medals.starCount', { count: stars }),
        attacks !== undefined && t('medals.roster.attacks', { count: attacks }),
        note,
    ];

    return (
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
    );
});

const styles = StyleSheet.create({ words: { flex: 1 }, badges: { marginTop: GAP.tiny } });
