// The castle's three lists come one at a time, as each is long. Each choice shows its meter.
import { PARTS } from '../../../../core/armies/armyText.js';
import { measureStacks } from '../../../../core/armies/contents.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useMeterLook } from '../../../hooks/useArmyMeter';
import ChoiceTiles from '../../ui/ChoiceTiles';

export default function CastleGroups({ group, contents, capacity, onChange }) {
    const { titles } = useArmyWords();
    const lookOf = useMeterLook();
    const options = PARTS.castle
        .filter((name) => name === group || capacity[name] > 0 || contents[name].length > 0)
        .map((name) => {
            const measured = measureStacks(contents[name], capacity.hall);
            const { figures, ...look } = lookOf({ name, room: capacity[name], ...measured });
            return { value: name, title: figures, ...look };
        });
    return (
        <ChoiceTiles label={titles.castle} options={options} value={group} onChange={onChange} />
    );
}
