// The way in for a player with no export: "I am a new Town Hall N".
import { chosenHall } from '../../../core/upgrades/inputs.js';
import { topHallOf } from '../../../core/upgrades/items.js';
import { useTables } from '../../hooks/useTables';
import AppText from '../ui/AppText';
import NumberStepper from '../ui/NumberStepper';
import BuilderStepper from './BuilderStepper';
import { usePlanWords } from './usePlanWords';

export default function HallInput({ inputs, change }) {
    const { t, terms, names } = usePlanWords();
    const tables = useTables();
    const { base } = inputs.options;
    const hall = chosenHall(inputs, tables);
    return (
        <>
            <NumberStepper
                label={terms.word(base === 'home' ? 'townHall' : 'builderHall')}
                min={1}
                max={topHallOf(base, tables)}
                value={hall}
                onChange={(level) => change({ halls: { ...inputs.halls, [base]: level } })}
            />
            <BuilderStepper inputs={inputs} change={change} />
            <AppText size="caption" tone="soft">
                {t('upgrades.hall.line', { hall: names.hall(base, hall) })}
            </AppText>
        </>
    );
}
