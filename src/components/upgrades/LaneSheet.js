// All that one worker still has to do, in order.
import { FlatList } from 'react-native';

import { jobsLeft, timeIn } from '../../../core/upgrades/timeline.js';
import { GAP } from '../../theme';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';
import { GROUP_LOOKS } from './groupLooks';
import { usePlanWords } from './usePlanWords';

export default function LaneSheet({ plan, lane, moment, onClose }) {
    const { t, format, names } = usePlanWords();
    const dateOf = (seconds) => format.dateTime(timeIn(plan, seconds));

    const renderJob = ({ item: job }) => (
        <ListRow
            icon={job.isRunning ? 'hourglass' : 'ellipse'}
            tone={GROUP_LOOKS[job.group].tone}
            title={names.job(job)}
            detail={
                job.isRunning
                    ? t('upgrades.timeline.running', { date: dateOf(job.end) })
                    : `${dateOf(job.start)}\n${names.price(job).join(' · ')}`
            }
        />
    );

    return (
        <BottomSheet title={names.lane(lane, plan.base)} onClose={onClose}>
            <FlatList
                tabIndex={0}
                data={jobsLeft(lane, moment)}
                keyExtractor={({ start }) => String(start)}
                renderItem={renderJob}
                initialNumToRender={20}
                contentContainerStyle={{ gap: GAP.small }}
            />
        </BottomSheet>
    );
}
