import { attempt } from '../../../core/RuleError.js';
import { DURATION_TEXT_LIMIT, readDuration } from '../../../core/durations.js';
import { POTION_LIMIT, applyPotions } from '../../../core/potions/builderPotions.js';
import { HOUR_SECONDS, MINUTE_MS, isoAfter } from '../../../core/time.js';
import CalculatorFrame from '../../components/plans/CalculatorFrame';
import AnswerCard from '../../components/ui/AnswerCard';
import Notice from '../../components/ui/Notice';
import NumberStepper from '../../components/ui/NumberStepper';
import Panel from '../../components/ui/Panel';
import Placeholder from '../../components/ui/Placeholder';
import TextField from '../../components/ui/TextField';
import { CALCULATORS } from '../../constants/tools';
import { useCalculator } from '../../hooks/useCalculator';
import { useNow } from '../../hooks/useNow';
import { useSettledValue } from '../../hooks/useSettledValue';
import { useWords } from '../../hooks/useWords';

// `startedAt` is when the time remaining was entered, so that a plan's finish does not drift.
const DEFAULTS = { remaining: '', potions: 1, startedAt: null };
const { icon, tone } = CALCULATORS.potion;
const STILL_NOW_MS = 2 * MINUTE_MS;
const TYPING_PAUSE_MS = 800;

const startingNow = (part) => ({ ...part, startedAt: new Date().toISOString() });

export default function PotionsScreen() {
    const { t, terms, format } = useWords();
    const calculator = useCalculator('potion', DEFAULTS);
    const {
        inputs: { remaining, potions, startedAt },
        change,
    } = calculator;
    const now = useNow();
    const start = startedAt ? Date.parse(startedAt) : now;
    const startsNow = now - start < STILL_NOW_MS;
    const secondsPassed = startsNow ? 0 : (now - start) / 1000;

    const { value: outcome, error } = attempt(() =>
        applyPotions({ remainingSeconds: readDuration(remaining), potions }),
    );
    const result = outcome ? { seconds: outcome.seconds } : null;
    // "2 ho" is on its way to "2 hours", so an error waits for a pause in the typing.
    const hasPaused = useSettledValue(remaining, TYPING_PAUSE_MS) === remaining;

    // A potion lasts an hour, so those still needed count down with the wait.
    const describeInGame = (left) =>
        left > 0 &&
        t('potions.inGame', { time: format.duration(left), count: Math.ceil(left / HOUR_SECONDS) });
    const describe = ({ seconds, inGame }) => [
        seconds === 0 && startsNow
            ? t('potions.finishesNow')
            : t('potions.finishesAt', { time: format.dateTime(isoAfter(start, seconds * 1000)) }),
        inGame && describeInGame(inGame.seconds - secondsPassed),
    ];

    return (
        <CalculatorFrame
            calculator={calculator}
            result={result}
            hasInput={remaining !== ''}
            suggestedName={terms.word('builderPotion')}
        >
            <Panel>
                <TextField
                    exact
                    label={t('potions.remaining')}
                    hint={t('potions.remainingHint')}
                    placeholder={t('upgrades.list.timeExample')}
                    maxLength={DURATION_TEXT_LIMIT}
                    value={remaining}
                    error={remaining !== '' && hasPaused ? error : undefined}
                    onChangeText={(typed) => change(startingNow({ remaining: typed }))}
                />
                <NumberStepper
                    label={t('potions.count')}
                    hint={t('potions.countHint')}
                    max={POTION_LIMIT}
                    value={potions}
                    onChange={(count) => change({ potions: count })}
                />
            </Panel>
            {remaining === '' && (
                <Placeholder icon={icon} title={t('potions.empty')} line={t('potions.emptyLine')} />
            )}
            {outcome && (
                <AnswerCard
                    tone={tone}
                    label={t('potions.withPotions', { count: potions })}
                    answer={t('potions.left', {
                        time: format.duration(Math.max(0, outcome.seconds - secondsPassed)),
                    })}
                    lines={describe(outcome)}
                />
            )}
            {outcome && !startsNow && (
                <Notice
                    icon="time"
                    text={t('potions.countedFrom', { time: format.dateTime(start) })}
                    action={{
                        title: t('potions.countFromNow'),
                        onPress: () => change(startingNow()),
                    }}
                />
            )}
        </CalculatorFrame>
    );
}
