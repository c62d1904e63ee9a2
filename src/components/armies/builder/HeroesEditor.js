import { useState } from 'react';

import {
    unlockedUnits,
    withHero,
    withHeroChanged,
    withoutHero,
} from '../../../../core/armies/editArmy.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useTables } from '../../../hooks/useTables';
import Panel from '../../ui/Panel';
import ToggleRow from '../../ui/ToggleRow';
import HeroLoadout from './HeroLoadout';

export default function HeroesEditor({ army, heroes, hall, onChange }) {
    const { nameOf } = useArmyWords();
    const tables = useTables();
    // The heroes that the army came with lead, locked ones too, so that they can be switched off.
    const [held] = useState(() => heroes.map(({ unit }) => unit));
    const units = new Map(
        [...held, ...unlockedUnits('hero', hall, tables)].map((unit) => [unit.id, unit]),
    );

    return Array.from(units, ([id, unit]) => {
        const hero = heroes.find((each) => each.unit.id === id);
        return (
            <Panel key={id} role="group" aria-label={nameOf(unit)}>
                <ToggleRow
                    label={nameOf(unit)}
                    value={Boolean(hero)}
                    onChange={(joins) =>
                        onChange(joins ? withHero(army, id, tables) : withoutHero(army, id))
                    }
                />
                {hero && (
                    <HeroLoadout
                        hero={hero}
                        hall={hall}
                        onChange={(change) => onChange(withHeroChanged(army, id, change))}
                    />
                )}
            </Panel>
        );
    });
}
