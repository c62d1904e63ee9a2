import { WAYS, resultOf } from '../../../core/upgrades/inputs.js';
import { momentIn } from '../../../core/upgrades/timeline.js';
import { BASES } from '../../../core/upgrades/vocabulary.js';
import CalculatorFrame from '../../components/plans/CalculatorFrame';
import AnswerCard from '../../components/ui/AnswerCard';
import ChoiceTiles from '../../components/ui/ChoiceTiles';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import SectionTabs from '../../components/ui/SectionTabs';
import ExportInput from '../../components/upgrades/ExportInput';
import HallInput from '../../components/upgrades/HallInput';
import ListInput from '../../components/upgrades/ListInput';
import OptionsRow from '../../components/upgrades/OptionsRow';
import PlanAnswer from '../../components/upgrades/PlanAnswer';
import PlanDetails from '../../components/upgrades/PlanDetails';
import PlanWarnings from '../../components/upgrades/PlanWarnings';
import { usePlanWords } from '../../components/upgrades/usePlanWords';
import { startingAt, useUpgradePlan } from '../../components/upgrades/useUpgradePlan';

const INPUT_OF_WAY = { list: ListInput, export: ExportInput, hall: HallInput };

export default function UpgradeTimeScreen() {
    const { t, format, names } = usePlanWords();
    const { calculator, changeOptions, plan, error, now } = useUpgradePlan();
    const { inputs, change } = calculator;
    const { way, options } = inputs;
    const WayInput = INPUT_OF_WAY[way];
    const moment = plan && momentIn(plan, now);

    const ways = (
        <SectionTabs
            label={t('upgrades.way')}
            options={WAYS.map((value) => ({ value, title: t(`upgrades.ways.${value}`) }))}
            value={way}
            onChange={(value) => change({ way: value })}
        />
    );

    return (
        <CalculatorFrame
            calculator={calculator}
            result={plan && resultOf(plan)}
            hasInput={Boolean(plan)}
            suggestedName={plan?.hall ? names.hall(plan.base, plan.hall) : t('upgrades.yourList')}
            header={ways}
        >
            {plan && <PlanAnswer plan={plan} moment={moment} />}
            {error && <Notice error={error} />}
            {!plan && !error && (
                <AnswerCard
                    answer={t('upgrades.emptyAnswer')}
                    lines={[t(`upgrades.emptyLines.${way}`)]}
                />
            )}
            {plan && <PlanWarnings plan={plan} />}
            {calculator.plan && options.startAt < now && (
                <Notice
                    tone="slate"
                    icon="time"
                    text={t('upgrades.started', { date: format.dateTime(options.startAt) })}
                    action={{
                        title: t('upgrades.restart'),
                        onPress: () => changeOptions(startingAt(now)),
                    }}
                />
            )}
            <Panel>
                <ChoiceTiles
                    bare
                    columns={2}
                    label={t('layouts.village')}
                    options={BASES.map((value) => ({ value, title: names.base(value) }))}
                    value={options.base}
                    onChange={(base) => changeOptions({ base })}
                />
                <WayInput key={options.base} inputs={inputs} plan={plan} change={change} />
                <OptionsRow inputs={inputs} plan={plan} moment={moment} onChange={changeOptions} />
            </Panel>
            {plan && <PlanDetails inputs={inputs} plan={plan} moment={moment} />}
        </CalculatorFrame>
    );
}
