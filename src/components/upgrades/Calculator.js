// One way in, with its answer.
import { resultOf } from '../../../core/upgrades/inputs.js';
import { momentIn } from '../../../core/upgrades/timeline.js';
import CalculatorFrame from '../plans/CalculatorFrame';
import AnswerCard from '../ui/AnswerCard';
import Notice from '../ui/Notice';
import CalculatorBody from './CalculatorBody';
import ScheduleAnswer from './ScheduleAnswer';
import { useSchedule } from './useSchedule';
import { useScheduleWords } from './useScheduleWords';

export default function Calculator({ calculator, way, tabs, opensPins, onOpenBoard }) {
    const { t, names } = useScheduleWords();
    const planner = useSchedule(calculator, way);
    const { schedule, error, now, isUnfiled } = planner;
    const moment = schedule && momentIn(schedule, now);

    return (
        <CalculatorFrame
            calculator={planner.calculator}
            result={schedule && resultOf(schedule)}
            hasInput={Boolean(schedule) && !isUnfiled}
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
            {!isUnfiled && (
                <CalculatorBody
                    planner={planner}
                    moment={moment}
                    opensPins={opensPins}
                    onOpenBoard={onOpenBoard}
                />
            )}
        </CalculatorFrame>
    );
}
