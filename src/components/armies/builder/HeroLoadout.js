// One hero's equipment, pet and mode. `onChange` takes the part that changed.
import { EQUIPMENT_SLOTS } from '../../../../core/armies/armyShape.js';
import { AIR_MODE, hasModes, unitsOf } from '../../../../core/armies/units.js';
import { wholeNumbers } from '../../../../core/library/levels.js';
import { useArmyWords } from '../../../hooks/useArmy';
import { useTables } from '../../../hooks/useTables';
import { useWords } from '../../../hooks/useWords';
import ChoiceTiles from '../../ui/ChoiceTiles';
import Row from '../../ui/Row';
import GearSlot from './GearSlot';

const SLOTS = wholeNumbers(0, EQUIPMENT_SLOTS - 1);

/** `lockOn(unit)` says why it is locked, and `followed(petId)` gives the hero that has a pet. */
export default function HeroLoadout({ hero, hall, lockOn, followed, onChange }) {
    const { t, terms } = useWords();
    const { nameOf } = useArmyWords();
    const tables = useTables();
    const { unit, mode, pet, equipment } = hero;
    const worn = equipment.map(({ id }) => id);

    function offerOf(each, detail) {
        const lock = lockOn(each);
        return {
            unit: each,
            detail: lock ?? detail,
            isLocked: Boolean(lock),
            disabled: each.hall > hall,
        };
    }
    const piecesFor = (slot) =>
        unitsOf('equipment', tables)
            .filter(
                ({ id, hero: wearer }) =>
                    wearer === unit.id && (id === worn[slot] || !worn.includes(id)),
            )
            .map((piece) => offerOf(piece, piece.epic && terms.word('epic')));
    const pets = unitsOf('pet', tables).map((each) => {
        const other = each.id !== pet?.id && followed(each.id);
        return offerOf(each, other && t('armyBuilder.petOf', { name: nameOf(other) }));
    });

    function wear(slot, id) {
        const next = SLOTS.map((each) => (each === slot ? id : (worn[each] ?? null)));
        onChange({ equipment: next.filter((piece) => piece !== null) });
    }

    return (
        <>
            <Row even={200} gap={6}>
                {SLOTS.map((slot) => (
                    <GearSlot
                        key={slot}
                        label={t('armyBuilder.equipmentSlot', { slot: slot + 1 })}
                        unit={equipment[slot]}
                        offers={piecesFor(slot)}
                        onChange={(id) => wear(slot, id)}
                    />
                ))}
                {(pet || pets.some(({ disabled }) => !disabled)) && (
                    <GearSlot
                        label={t('armyBuilder.pet')}
                        unit={pet}
                        offers={pets}
                        onChange={(id) => onChange({ pet: id })}
                    />
                )}
            </Row>
            {hasModes(unit) && (
                <ChoiceTiles
                    bare
                    label={t('armyBuilder.mode')}
                    options={[
                        { value: null, title: t('armies.groundMode'), icon: 'footsteps' },
                        { value: AIR_MODE, title: t('armies.airMode'), icon: 'cloud' },
                    ]}
                    value={mode === AIR_MODE ? mode : null}
                    onChange={(chosen) => onChange({ mode: chosen })}
                />
            )}
        </>
    );
}
