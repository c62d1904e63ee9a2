// All that stands under the answer: a way's form, the player's choices, and the details.
import { REALMS } from '../../../core/upgrades/vocabulary.js';
import ChoiceTiles from '../ui/ChoiceTiles';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import BoardLink from './BoardLink';
import ExportInput from './ExportInput';
import HallInput from './HallInput';
import ListInput from './ListInput';
import NextJobs from './NextJobs';
import OptionsRow from './OptionsRow';
import Priorities from './Priorities';
import ScheduleDetails from './ScheduleDetails';
import ScheduleWarnings from './ScheduleWarnings';
import { useScheduleWords } from './useScheduleWords';

const INPUT_OF_WAY = { list: ListInput, export: ExportInput, hall: HallInput };

export default function CalculatorBody({ planner, moment, opensPins, onOpenBoard }) {
    const { t, format, names } = useScheduleWords();
    const { village, inputs, inputsNow, choices, schedule, restart } = planner;
    const { way } = inputs;
    const WayInput = INPUT_OF_WAY[way];
    // An export is pasted once, so its answers come before its form. The other forms stay in reach.
    const isExport = way === 'export';
    const hasChoices = !isExport || Boolean(inputs.village);

    const nextJobs = schedule && <NextJobs schedule={schedule} moment={moment} />;
    const priorities = schedule && way !== 'list' && (
        <Priorities planner={planner} opensPins={opensPins} />
    );

    return (
        <>
            {schedule && village && <BoardLink schedule={schedule} onPress={onOpenBoard} />}
            {schedule && <ScheduleWarnings schedule={schedule} />}
            {restart && (
                <Notice
                    tone="slate"
                    icon="time"
                    text={t('upgrades.started', { date: format.dateTime(choices.startAt) })}
                    action={{ title: t('upgrades.restart'), onPress: restart }}
                />
            )}
            {isExport && !village && nextJobs}
            {isExport && priorities}
            <Panel>
                {hasChoices && (
                    <ChoiceTiles
                        bare
                        columns={2}
                        label={t('layouts.village')}
                        options={REALMS.map((value) => ({ value, title: names.realm(value) }))}
                        value={choices.base}
                        onChange={planner.chooseRealm}
                    />
                )}
                <WayInput key={`${way} ${choices.base}`} planner={planner} />
                {hasChoices && <OptionsRow planner={planner} moment={moment} />}
            </Panel>
            {!isExport && priorities}
            {!isExport && nextJobs}
            {schedule && (
                <ScheduleDetails inputsNow={inputsNow} schedule={schedule} moment={moment} />
            )}
        </>
    );
}
