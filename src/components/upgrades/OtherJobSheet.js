// What a worker was started on instead of the suggestion: any job that the game allows now.
import { useMemo } from 'react';

import { secondsIfStarted } from '../../../core/upgrades/options.js';
import { exportNow, villageChoices } from '../../../core/upgrades/planning.js';
import { startableJobs } from '../../../core/upgrades/startable.js';
import { useTables } from '../../hooks/useTables';
import PickerSheet from '../ui/PickerSheet';
import JobGlyph from './JobGlyph';
import { useScheduleWords } from './useScheduleWords';

const UNLISTED = -1;

export default function OtherJobSheet({ worker, now, onStart, onUnlisted, onClose }) {
    const { t, names } = useScheduleWords();
    const tables = useTables();
    const jobs = useMemo(
        () => startableJobs(exportNow(worker.village, now, tables), worker, tables),
        [worker, now, tables],
    );

    const choices = villageChoices(worker.village);
    function optionOf(job, place) {
        const price = names.price({ ...job, start: 0, end: secondsIfStarted(job, choices, now) });
        return {
            value: place,
            title: names.job(job),
            detail: price.join(' · '),
            leading: <JobGlyph job={job} />,
        };
    }
    const unlisted = {
        value: UNLISTED,
        title: t('upgrades.tasks.unlisted'),
        detail: t('upgrades.board.unlistedHint'),
        leading: <JobGlyph />,
    };

    return (
        <PickerSheet
            title={t('upgrades.board.whatStarted')}
            options={[unlisted, ...names.byTitle(jobs.map(optionOf))]}
            onPick={(place) => (place === UNLISTED ? onUnlisted() : onStart(jobs[place]))}
            onClose={onClose}
        />
    );
}
