// Members by round. A cell shows whether the plan fields them, and a tap marks them away.
import { useCallback } from 'react';
import { View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import Panel from '../ui/Panel';
import RoundRow from './RoundRow';

// An order that no tick changes, so that a row stays under the thumb.
const byHall = (a, b) => b.hall - a.hall || b.starsNow - a.starsNow;

export default function RoundGrid({ members, rounds, onChoose }) {
    const { t } = useWords();
    const setAlways = useCallback(
        (id, isAlways) => onChoose(({ always }) => ({ always: { ...always, [id]: isAlways } })),
        [onChoose],
    );
    const setAway = useCallback(
        (id, awayRounds) => onChoose(({ away }) => ({ away: { ...away, [id]: awayRounds } })),
        [onChoose],
    );

    return (
        <Panel title={t('week.grid.title')}>
            <AppText size="small" tone="soft">
                {t('week.grid.howTo')}
            </AppText>
            <View role="list">
                {[...members].sort(byHall).map((member) => (
                    <RoundRow
                        key={member.id}
                        member={member}
                        rounds={rounds}
                        onAlways={setAlways}
                        onAway={setAway}
                    />
                ))}
            </View>
        </Panel>
    );
}
