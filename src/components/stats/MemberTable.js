// A clan's members. The tiles that sort the table are also the key to its icons.
import { useState } from 'react';
import { View } from 'react-native';

import { MEMBER_FIGURES, sortMembers } from '../../../core/stats/members.js';
import { useFigures } from '../../hooks/useFigures';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import ChoiceTiles from '../ui/ChoiceTiles';
import Panel from '../ui/Panel';
import { SortedFigure } from './MemberFigure';
import MemberRow from './MemberRow';

export default function MemberTable({ clan: { members, games, league } }) {
    const { t, terms, format } = useWords();
    const columns = MEMBER_FIGURES.map(useFigures());
    const [figure, setFigure] = useState(MEMBER_FIGURES[0]);
    const [isRising, setRising] = useState(false);

    if (members.length === 0) return <Panel title={t('stats.noMembers')} />;

    const direction = (
        <ActionButton
            compact
            kind="plain"
            icon="swap-vertical"
            title={t(isRising ? 'stats.lowestFirst' : 'stats.highestFirst')}
            style={{ flexShrink: 1 }}
            onPress={() => setRising(!isRising)}
        />
    );
    const needsNote = (column) =>
        column === figure || members.some((member) => member[column] === null);
    const notes = [
        needsNote('gamesPoints') &&
            t(`stats.games.${games.unknown ?? 'known'}`, {
                date: format.dayMonth(games.startedAt),
            }),
        needsNote('leagueStars') && t(`stats.league.${league.unknown ?? 'known'}`),
    ].filter(Boolean);

    return (
        <Panel title={terms.word('members')} aside={direction}>
            <ChoiceTiles
                bare
                columns={2}
                label={t('stats.sortBy')}
                options={columns}
                value={figure}
                onChange={setFigure}
            />
            {notes.map((note) => (
                <AppText key={note} size="caption" tone="soft">
                    {note}
                </AppText>
            ))}
            <SortedFigure value={figure}>
                <View>
                    {sortMembers(members, figure, isRising).map((member) => (
                        <MemberRow key={member.tag} member={member} />
                    ))}
                </View>
            </SortedFigure>
        </Panel>
    );
}
