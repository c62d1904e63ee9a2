// One hero's equipment, pet and mode. `onChange` takes the part that changed.
import { EQUIPMENT_SLOTS } from '../../../../core/armies/armyShape.js';
import { unlockedUnits } from '../../../../core/armies/editArmy.js';
import { AIR_MODE, hasModes } from '../../../../core/armies/units.js';
import { wholeNumbers } from '../../../../core/library/levels.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import ChoiceTiles from '../../ui/ChoiceTiles';
import Row from '../../ui/Row';
import SelectField from '../../ui/SelectField';

const SLOTS = wholeNumbers(0, EQUIPMENT_SLOTS - 1);

export default function HeroLoadout({ hero: { unit, mode, pet, equipment }, hall, onChange }) {
    const { t, terms } = useWords();
    const { nameOf } = useArmyWords();
    const tables = useTables();
    const pets = unlockedUnits('pet', hall, tables);
    const pieces = unlockedUnits('equipment', hall, tables).filter(({ hero }) => hero === unit.id);
    const worn = equipment.map(({ id }) => id);

    /** What the link brought is listed even where the hall could not choose it. */
    function optionsOf(units, current) {
        const isListed = !current || units.some(({ id }) => id === current.id);
        const options = (isListed ? units : [current, ...units]).map((each) => ({
            value: each.id,
            title: nameOf(each),
            detail: each.epic ? terms.word('epic') : undefined,
        }));
        return [{ value: null, title: t('armyBuilder.none') }, ...options];
    }

    function wear(slot, id) {
        const next = SLOTS.map((each) => (each === slot ? id : (worn[each] ?? null)));
        onChange({ equipment: next.filter((piece) => piece !== null) });
    }

    return (
        <>
            <Row even={190}>
                {SLOTS.map((slot) => (
                    <SelectField
                        key={slot}
                        label={t('armyBuilder.equipmentSlot', { slot: slot + 1 })}
                        options={optionsOf(
                            pieces.filter(({ id }) => id === worn[slot] || !worn.includes(id)),
                            equipment[slot],
                        )}
                        value={worn[slot] ?? null}
                        onChange={(id) => wear(slot, id)}
                    />
                ))}
                {(pet || pets.length > 0) && (
                    <SelectField
                        label={t('armyBuilder.pet')}
                        options={optionsOf(pets, pet)}
                        value={pet?.id ?? null}
                        onChange={(id) => onChange({ pet: id })}
                    />
                )}
            </Row>
            {hasModes(unit) && (
                <ChoiceTiles
                    label={t('armyBuilder.mode')}
                    options={[
                        { value: null, title: t('armies.groundMode') },
                        { value: AIR_MODE, title: t('armies.airMode') },
                    ]}
                    value={mode === AIR_MODE ? mode : null}
                    onChange={(chosen) => onChange({ mode: chosen })}
                />
            )}
        </>
    );
}
