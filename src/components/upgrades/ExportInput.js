// The way in from the game's own export. It goes to its village, or into the plan that is open.
import { useEffect } from 'react';

import { withFreshExport } from '../../../core/upgrades/carryOn.js';
import { lastingChoices } from '../../../core/upgrades/choices.js';
import { planNewHall } from '../../../core/upgrades/plans.js';
import { readExport } from '../../../core/upgrades/readExport.js';
import { fileExport } from '../../actions/fileExport';
import { changeVillageChoices } from '../../actions/planning';
import { useTables } from '../../hooks/useTables';
import { showToast } from '../../store/toasts';
import ListRow from '../ui/ListRow';
import ExportField from './ExportField';
import { startingAt } from './startingAt';
import { useExportPaste } from './useExportPaste';
import { useScheduleWords } from './useScheduleWords';

const REHEARSAL_DELAY_MS = 400;
const rehearse = () => planNewHall(15, { builders: 5, heroesAtOnce: 2, isLive: true });

export default function ExportInput({ planner }) {
    const { calculator, village, inputs, choices, schedule } = planner;
    const { t, format, names } = useScheduleWords();
    const tables = useTables();
    const exported = inputs.village;

    // A browser runs code slowly the first time. The player is off copying, so that time is now.
    const isEmpty = !exported;
    useEffect(() => {
        const timer = isEmpty && setTimeout(rehearse, REHEARSAL_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isEmpty]);

    function keepInVillage(text, how) {
        const filed = fileExport(text, how);
        // The first release kept an export and its options in the draft. They move to the village.
        if (exported && !village && !filed.planning.choices)
            changeVillageChoices(filed.id, lastingChoices(choices), tables);
    }

    const paste = useExportPaste((text, how) => {
        if (calculator.isOpenedPlan)
            calculator.change(
                withFreshExport(inputs, readExport(text), startingAt(Date.now()), how),
            );
        else keepInVillage(text, how);
        showToast(t('upgrades.export.read'), 'green');
    });

    return (
        <>
            {schedule && (
                <ListRow
                    icon="home"
                    tone="violet"
                    title={`${names.hall(schedule.base, schedule.hall)} · ${t('upgrades.export.builders', { count: schedule.builders.workers })}`}
                    detail={t('upgrades.export.taken', {
                        date: format.dateTime(exported.exportedAt ?? exported.takenAt),
                    })}
                />
            )}
            <ExportField paste={paste} isFresh={Boolean(exported)} />
        </>
    );
}
