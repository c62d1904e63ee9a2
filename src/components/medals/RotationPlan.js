// The best line-ups for a squad: what they gain, the next round's changes, and the grid to steer them.
import { planRotation } from '../../../core/war/rotation.js';
import { STARS_PER_ATTACK, numbersFrom } from '../../../core/war/rules.js';
import { CALCULATORS } from '../../constants/tools';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import AnswerCard from '../ui/AnswerCard';
import ChoiceTiles from '../ui/ChoiceTiles';
import Panel from '../ui/Panel';
import NextLineUp from './NextLineUp';
import RoundGrid from './RoundGrid';

/** `result` is `{league, position, warSize}`. The children are further things that the plan rests on. */
export default function RotationPlan({ squad, choices, result, onChoose, children }) {
    const { t } = useWords();
    const plan = planRotation({ squad, choices, ...result }, useTables());
    const { gain, paidInFull } = plan;
    const { starsPerAttack } = choices;

    return (
        <>
            <AnswerCard
                tone={CALCULATORS.medals.tone}
                label={t(squad.fieldedIds ? 'week.plan.overToday' : 'week.plan.overBest')}
                answer={t(gain < 0 ? 'plans.medals' : 'medals.mine.gain', { count: gain })}
                lines={[
                    gain < 0 && t('week.plan.costOfAlways'),
                    paidInFull.planned !== paidInFull.ifKept &&
                        t('week.plan.paidInFull', paidInFull),
                    t('week.plan.assumes', { count: starsPerAttack, position: result.position }),
                ]}
            />
            <NextLineUp plan={plan} preparedIds={squad.preparedIds} warSize={result.warSize} />
            <Panel>
                <ChoiceTiles
                    columns={STARS_PER_ATTACK}
                    label={t('week.plan.starsPerAttack')}
                    options={numbersFrom(1, STARS_PER_ATTACK).map((count) => ({
                        value: count,
                        title: t('medals.starCount', { count }),
                    }))}
                    value={starsPerAttack}
                    onChange={(stars) => onChoose({ starsPerAttack: stars })}
                />
                {children}
            </Panel>
            <RoundGrid members={plan.members} rounds={squad.rounds} onChoose={onChoose} />
        </>
    );
}
