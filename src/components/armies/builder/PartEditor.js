// Troops, spells, sieges or the castle. The castle's three lists come one at a time, as each is long.
import { useState } from 'react';

import { PARTS } from '../../../../core/armies/armyText.js';
import { isInUse } from '../../../../core/armies/editArmy.js';
import { PART_MEASURED } from '../../../constants/armies';
import { useArmyWords } from '../../../hooks/useArmy';
import ChoiceTiles from '../../ui/ChoiceTiles';
import GroupEditor from './GroupEditor';

export default function PartEditor({ part, contents, ...editing }) {
    const { titles } = useArmyWords();
    const [group, setGroup] = useState(PARTS[part][0]);
    const options = PARTS[part]
        .filter((each) => each === group || isInUse(each, contents, editing.capacity))
        .map((value) => ({ value, title: titles[PART_MEASURED[value]] }));

    return (
        <>
            {options.length > 1 && (
                <ChoiceTiles
                    bare
                    label={titles[part]}
                    options={options}
                    value={group}
                    onChange={setGroup}
                />
            )}
            <GroupEditor key={group} group={group} stacks={contents[group]} {...editing} />
        </>
    );
}
