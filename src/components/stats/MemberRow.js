// One member: a name over four figures that line up down the table. The sorted one stands out.
import { View } from 'react-native';

import { ROLE_WORDS } from '../../constants/stats';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';

export default function MemberRow({ member, columns, sortedBy, onPress }) {
    const { t, terms, format } = useWords();
    const styles = useStyles();
    const written = (figure, unknown) =>
        member[figure] === null ? unknown : format.number(member[figure]);
    const spoken = (name, figure) =>
        t('stats.figure', { name, value: written(figure, t('stats.unknown')) });

    return (
        <Tappable role="link" testID="member" style={styles.member} onPress={onPress}>
            <Row spread>
                <AppText bold style={styles.name}>
                    {member.name}
                </AppText>
                {member.role in ROLE_WORDS && (
                    <AppText size="caption" tone="soft">
                        {terms.word(ROLE_WORDS[member.role])}
                    </AppText>
                )}
            </Row>
            <Row gap={0}>
                {columns.map(({ value: figure, title, icon, tone }) => (
                    <View
                        key={figure}
                        role="img"
                        aria-label={spoken(title, figure)}
                        style={[styles.cell, figure === 'leagueStars' && styles.narrow]}
                    >
                        <Glyph name={icon} size={14} tone={tone} />
                        <AppText
                            size="small"
                            bold={figure === sortedBy}
                            tone={figure === sortedBy ? undefined : 'soft'}
                        >
                            {written(figure, '–')}
                        </AppText>
                    </View>
                ))}
            </Row>
        </Tappable>
    );
}

const useStyles = themedStyles((theme) => ({
    member: {
        gap: GAP.tiny / 2,
        paddingVertical: GAP.small,
        borderTopWidth: 1,
        borderColor: theme.line,
    },
    name: { flexShrink: 1 },
    cell: { flex: 5, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.tiny },
    narrow: { flex: 3 },
}));
