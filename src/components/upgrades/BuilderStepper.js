import { BUILDER_LIMIT } from '../../../core/upgrades/vocabulary.js';
import { useWords } from '../../hooks/useWords';
import NumberStepper from '../ui/NumberStepper';

/** Each base keeps its own number of builders. */
export default function BuilderStepper({ inputs: { crews, options }, change }) {
    const { terms } = useWords();
    return (
        <NumberStepper
            label={terms.word('builders')}
            min={1}
            max={BUILDER_LIMIT}
            value={crews[options.base]}
            onChange={(count) => change({ crews: { ...crews, [options.base]: count } })}
        />
    );
}
