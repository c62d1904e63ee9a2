// Both sides by map position, each member facing their mirror.
import { View } from 'react-native';

import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import Row from '../ui/Row';

export default function LineUpsPanel({ war: { state, attacksPerMember, clan, opponent } }) {
    const { t } = useWords();
    const styles = useStyles();

    function renderRecord({ stars, attacksLeft }) {
        if (state === 'preparation') return null;
        const hasAttacked = attacksLeft < attacksPerMember;
        const missing = t(state === 'inWar' ? 'war.toAttack' : 'war.noAttack');
        return (
            <AppText size="caption" bold={hasAttacked} tone={hasAttacked ? undefined : 'amber'}>
                {` · ${hasAttacked ? t('war.stars', { stars }) : missing}`}
            </AppText>
        );
    }
    const renderMember = (member, style) => (
        <View style={styles.side}>
            <AppText size="small" style={style}>
                {member?.name}
            </AppText>
            {member && (
                <AppText size="caption" tone="soft" style={style}>
                    {t('war.hall', { hall: member.hall })}
                    {renderRecord(member)}
                </AppText>
            )}
        </View>
    );

    return (
        <Panel title={t('war.lineUps')}>
            <View>
                <Row style={styles.names}>
                    <AppText size="small" bold style={styles.side}>
                        {clan.name}
                    </AppText>
                    <AppText size="small" bold style={[styles.side, styles.far]}>
                        {opponent.name}
                    </AppText>
                </Row>
                <View role="list">
                    {clan.members.map((member, index) => (
                        <Row key={member.tag} accessible role="listitem" style={styles.pair}>
                            {renderMember(member)}
                            <AppText size="small" bold center tone="soft" style={styles.position}>
                                {member.position}
                            </AppText>
                            {renderMember(opponent.members[index], styles.far)}
                        </Row>
                    ))}
                </View>
            </View>
        </Panel>
    );
}

const useStyles = themedStyles((theme) => ({
    names: { paddingBottom: GAP.small },
    pair: { paddingVertical: GAP.tiny + 2, borderTopWidth: 1, borderColor: theme.line },
    side: { flex: 1 },
    far: { textAlign: 'right' },
    position: { minWidth: 20 },
}));
