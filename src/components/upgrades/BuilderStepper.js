import { MOST_BUILDERS } from '../../../core/upgrades/vocabulary.js';
import { useWords } from '../../hooks/useWords';
import NumberStepper from '../ui/NumberStepper';

/** Each realm keeps its own number of builders. */
export default function BuilderStepper({ planner: { inputs, change } }) {
    const { terms } = useWords();
    const realm = inputs.options.base;
    return (
        <NumberStepper
            label={terms.word('builders')}
            min={1}
            max={MOST_BUILDERS[realm]}
            value={inputs.crews[realm]}
            onChange={(count) =>
                change((some) => ({ ...some, crews: { ...some.crews, [realm]: count } }))
            }
        />
    );
}
