// All that one worker still has to do, in order.
import { FlatList } from 'react-native';

import { jobsLeft, timeIn } from '../../../core/upgrades/timeline.js';
import { GAP } from '../../theme';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';
import JobGlyph from './JobGlyph';
import { useScheduleWords } from './useScheduleWords';

export default function LaneSheet({ schedule, lane, moment, onClose }) {
    const { t, format, names } = useScheduleWords();
    const dateOf = (seconds) => format.dateTime(timeIn(schedule, seconds));

    const renderJob = ({ item: job }) => (
        <ListRow
            leading={<JobGlyph job={job} />}
            title={names.job(job)}
            detail={
                job.isRunning
                    ? t('upgrades.timeline.running', { date: dateOf(job.end) })
                    : `${dateOf(job.start)}\n${names.price(job).join(' · ')}`
            }
        />
    );

    return (
        <BottomSheet title={names.lane(lane, schedule.base)} onClose={onClose}>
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
