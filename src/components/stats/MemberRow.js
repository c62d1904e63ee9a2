// One member: a name over four figures that line up down the table. The sorted one stands out.
import { memo } from 'react';

import { MEMBER_FIGURES } from '../../../core/stats/members.js';
import { ROLE_WORDS } from '../../constants/stats';
import { useFigures } from '../../hooks/useFigures';
import { useOpenProfile } from '../../hooks/useOpenProfile';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import Tappable from '../ui/Tappable';
import MemberFigure from './MemberFigure';

function MemberRow({ member }) {
    const { t, terms, format } = useWords();
    const columns = MEMBER_FIGURES.map(useFigures());
    const styles = useStyles();
    const open = useOpenProfile();

    function renderFigure(column) {
        const value = member[column.value];
        const text = value === null ? null : format.number(value);
        const label = t('stats.figure', { name: column.title, value: text ?? t('stats.unknown') });
        return <MemberFigure key={column.value} column={column} text={text ?? '–'} label={label} />;
    }

    return (
        <Tappable
            role="link"
            testID="member"
            style={styles.member}
            onPress={() => open({ kind: 'player', tag: member.tag })}
        >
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
            <Row gap={0}>{columns.map(renderFigure)}</Row>
        </Tappable>
    );
}

export default memo(MemberRow);

const useStyles = themedStyles((theme) => ({
    member: {
        gap: GAP.tiny / 2,
        paddingVertical: GAP.small,
        borderTopWidth: 1,
        borderColor: theme.line,
    },
    name: { flexShrink: 1 },
}));
