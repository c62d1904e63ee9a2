// The castle's troops, spells and sieges, one list at a time, since each is long.
import { useState } from 'react';

import { PARTS } from '../../../../core/armies/armyText.js';
import { PART_MEASURED } from '../../../constants/armies';
import { useArmyWords } from '../../../hooks/useArmy';
import ChoiceTiles from '../../ui/ChoiceTiles';
import GroupEditor from './GroupEditor';

export default function CastleEditor({ army, contents, capacity, onChange }) {
    const { titles } = useArmyWords();
    const [group, setGroup] = useState(PARTS.castle[0]);
    const options = PARTS.castle
        .filter((each) => each === group || capacity[each] > 0 || contents[each].length > 0)
        .map((value) => ({ value, title: titles[PART_MEASURED[value]] }));

    return (
        <>
            {options.length > 1 && (
                <ChoiceTiles
                    bare
                    label={titles.castle}
                    options={options}
                    value={group}
                    onChange={setGroup}
                />
            )}
            <GroupEditor
                key={group}
                group={group}
                army={army}
                stacks={contents[group]}
                capacity={capacity}
                onChange={onChange}
            />
        </>
    );
}
