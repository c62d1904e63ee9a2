// The way in from the game's own export. It goes to its village, or into the plan that is open.
import { attempt } from '../../../core/RuleError.js';
import { withFreshExport } from '../../../core/upgrades/carryOn.js';
import { lastingChoices } from '../../../core/upgrades/choices.js';
import { readExport } from '../../../core/upgrades/readExport.js';
import { fileExport } from '../../actions/fileExport';
import { changeVillageChoices } from '../../actions/planning';
import { useTables } from '../../hooks/useTables';
import { useVillages } from '../../hooks/useVillages';
import { showFailure, showToast } from '../../store/toasts';
import ListRow from '../ui/ListRow';
import ExportField from './ExportField';
import { startingAt } from './startingAt';
import { useExportPaste } from './useExportPaste';
import { useScheduleWords } from './useScheduleWords';

// Long enough for a frame to be drawn.
const DRAWING_MS = 50;

export default function ExportInput({ planner }) {
    const { calculator, village, inputs, choices, schedule, setUnfiled } = planner;
    const { t, format, names } = useScheduleWords();
    const tables = useTables();
    const exported = inputs.village;
    const isFirst = useVillages().every((some) => !some.exported) && !exported;

    function keepInVillage(text, how) {
        const filed = fileExport(text, how);
        // The first release kept an export and its options in the draft. They move to the village.
        if (exported && !village && !filed.planning.choices)
            changeVillageChoices(filed.id, lastingChoices(choices), tables);
    }

    /** Filing a first village redraws every tab of the app, so its answer is drawn before that. */
    function keepFirst(text) {
        setUnfiled({ exported: readExport(text), planning: {} });
        setTimeout(() => {
            const { error } = attempt(() => fileExport(text));
            setUnfiled(undefined);
            if (error) showFailure(error);
        }, DRAWING_MS);
    }

    const paste = useExportPaste((text, how) => {
        if (calculator.isOpenedPlan) {
            const start = startingAt(Date.now());
            calculator.change(withFreshExport(inputs, readExport(text), start, how));
        } else if (isFirst) return keepFirst(text);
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
