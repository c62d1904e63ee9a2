// The way in for a player with no export: "I am a new Town Hall N".
import { chosenHall } from '../../../core/upgrades/inputs.js';
import { topHallOf } from '../../../core/upgrades/items.js';
import { useTables } from '../../hooks/useTables';
import AppText from '../ui/AppText';
import NumberStepper from '../ui/NumberStepper';
import BuilderStepper from './BuilderStepper';
import { useScheduleWords } from './useScheduleWords';

export default function HallInput({ planner }) {
    const { inputs, change } = planner;
    const { t, terms, names } = useScheduleWords();
    const tables = useTables();
    const { base: realm } = inputs.options;
    const hall = chosenHall(inputs, tables);
    return (
        <>
            <NumberStepper
                label={terms.word(realm === 'home' ? 'townHall' : 'builderHall')}
                min={1}
                max={topHallOf(realm, tables)}
                value={hall}
                onChange={(level) =>
                    change((some) => ({ ...some, halls: { ...some.halls, [realm]: level } }))
                }
            />
            <BuilderStepper planner={planner} />
            <AppText size="caption" tone="soft">
                {t('upgrades.hall.line', { hall: names.hall(realm, hall) })}
            </AppText>
        </>
    );
}
