// One way in, with its answer.
import { resultOf } from '../../../core/upgrades/inputs.js';
import { momentIn } from '../../../core/upgrades/timeline.js';
import { REALMS } from '../../../core/upgrades/vocabulary.js';
import CalculatorFrame from '../plans/CalculatorFrame';
import AnswerCard from '../ui/AnswerCard';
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
import ScheduleAnswer from './ScheduleAnswer';
import ScheduleDetails from './ScheduleDetails';
import ScheduleWarnings from './ScheduleWarnings';
import { useSchedule } from './useSchedule';
import { useScheduleWords } from './useScheduleWords';

const INPUT_OF_WAY = { list: ListInput, export: ExportInput, hall: HallInput };

export default function Calculator({ calculator, way, tabs, opensPins, onOpenBoard }) {
    const { t, format, names } = useScheduleWords();
    const planner = useSchedule(calculator, way);
    const { village, inputs, inputsNow, choices, schedule, error, now, restart } = planner;
    const WayInput = INPUT_OF_WAY[way];
    const moment = schedule && momentIn(schedule, now);
    // An export is pasted once, so its answers come before its form. The other forms stay in reach.
    const isExport = way === 'export';
    const hasChoices = !isExport || Boolean(inputs.village);

    const nextJobs = schedule && <NextJobs schedule={schedule} moment={moment} />;
    const priorities = schedule && way !== 'list' && (
        <Priorities planner={planner} opensPins={opensPins} />
    );

    return (
        <CalculatorFrame
            calculator={planner.calculator}
            result={schedule && resultOf(schedule)}
            hasInput={Boolean(schedule)}
            suggestedName={
                schedule?.hall ? names.hall(schedule.base, schedule.hall) : t('upgrades.yourList')
            }
            header={tabs}
        >
            {schedule && <ScheduleAnswer schedule={schedule} moment={moment} />}
            {error && <Notice error={error} />}
            {!schedule && !error && (
                <AnswerCard
                    answer={t('upgrades.emptyAnswer')}
                    lines={[t(`upgrades.emptyLines.${way}`)]}
                />
            )}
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
        </CalculatorFrame>
    );
}
