// Under the workers: when each village will be maxed, and the way to its priorities.
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { timeIn } from '../../../core/upgrades/timeline.js';
import { useVillageName } from '../../hooks/useVillages';
import { GAP } from '../../theme';
import RecordMark from '../records/RecordMark';
import ListRow from '../ui/ListRow';
import Panel from '../ui/Panel';
import { useScheduleWords } from './useScheduleWords';

export default function BoardVillages({ boards, onOpen }) {
    const { t, format, names } = useScheduleWords();
    const nameOf = useVillageName();

    function finishOf(schedule) {
        const { finishSeconds: seconds } = schedule;
        if (seconds === 0) return t('upgrades.nothingLeft');
        return `${names.finish(seconds)} · ${format.date(timeIn(schedule, seconds))}`;
    }

    const renderVillage = ({ village, schedule }) => (
        <Fragment key={village.id}>
            <ListRow
                icon="home"
                tone="violet"
                title={`${nameOf(village)} · ${names.hall('home', schedule?.hall ?? village.hall)}`}
                detail={[
                    schedule && finishOf(schedule),
                    t('upgrades.board.exported', {
                        ago: format.relative(village.exported.takenAt),
                    }),
                ]
                    .filter(Boolean)
                    .join('\n')}
                onPress={() => onOpen(village)}
            />
            <RecordMark record={village} />
        </Fragment>
    );

    return (
        <Panel title={t('upgrades.board.villages')} style={styles.panel}>
            {boards.map(renderVillage)}
        </Panel>
    );
}

const styles = StyleSheet.create({ panel: { marginBottom: GAP.medium } });
