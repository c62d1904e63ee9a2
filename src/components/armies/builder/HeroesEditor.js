import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { makeOwnership } from '../../../../core/armies/againstVillage.js';
import { distinctUnits } from '../../../../core/armies/contents.js';
import { withHero, withHeroChanged, withoutHero } from '../../../../core/armies/editArmy.js';
import { findUnit, unitsOf } from '../../../../core/armies/units.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import { showToast } from '../../../store/toasts';
import Panel from '../../ui/Panel';
import Row from '../../ui/Row';
import ToggleRow from '../../ui/ToggleRow';
import UnitGlyph from '../UnitGlyph';
import HeroLoadout from './HeroLoadout';

/** `bench` holds, by id, the heroes that were switched off, and `onBench` takes another. */
export default function HeroesEditor({ army, heroes, hall, levels, bench, onBench, onChange }) {
    const { t, terms } = useWords();
    const { nameOf } = useArmyWords();
    const tables = useTables();
    const owns = makeOwnership(levels, tables);
    // The heroes that the army came with lead, and stay there when they are switched off.
    const [held] = useState(() => heroes.map(({ unit }) => unit));

    function lockOn(unit) {
        if (unit.hall > hall) return terms.level('main', unit.hall);
        return owns(unit) ? null : t('myVillage.missing');
    }
    const followed = (petId) => heroes.find(({ pet }) => pet?.id === petId)?.unit;

    function toggle(id, joins) {
        if (joins) return onChange(withHero(army, id, tables, bench[id]));
        onBench(army.heroes.find((hero) => hero.id === id));
        onChange(withoutHero(army, id));
    }

    function change(unit, part) {
        const robbed = part.pet !== undefined && followed(part.pet);
        onChange(withHeroChanged(army, unit.id, part));
        if (!robbed || robbed.id === unit.id) return;
        const pet = nameOf(findUnit('pet', part.pet, tables));
        showToast(
            t('armyBuilder.petMoved', { pet, from: nameOf(robbed), to: nameOf(unit) }),
            'amber',
        );
    }

    return distinctUnits([...held, ...unitsOf('hero', tables)]).map((unit) => {
        const hero = heroes.find((each) => each.unit.id === unit.id);
        const lock = lockOn(unit);
        return (
            <Panel key={unit.id} role="group" aria-label={nameOf(unit)}>
                <Row>
                    <UnitGlyph id={unit.gameId} kind="hero" size={40} isMuted={Boolean(lock)} />
                    <View style={styles.toggle}>
                        <ToggleRow
                            label={nameOf(unit)}
                            hint={lock}
                            value={Boolean(hero)}
                            disabled={!hero && !bench[unit.id] && unit.hall > hall}
                            onChange={(joins) => toggle(unit.id, joins)}
                        />
                    </View>
                </Row>
                {hero && (
                    <HeroLoadout
                        hero={hero}
                        hall={hall}
                        lockOn={lockOn}
                        followed={followed}
                        onChange={(part) => change(unit, part)}
                    />
                )}
            </Panel>
        );
    });
}

const styles = StyleSheet.create({ toggle: { flex: 1 } });
