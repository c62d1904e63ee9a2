// The pieces being upgraded, under what they cost together.
import { useCallback, useState } from 'react';

import { pieceToPlan, unplannedPieces } from '../../../core/equipment/fromVillage.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { offerUndo } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import PickerSheet from '../ui/PickerSheet';
import Placeholder from '../ui/Placeholder';
import OreTotal from './OreTotal';
import PieceCard from './PieceCard';
import { describePiece } from './describePiece';

// In a longer list, such as a whole village's, a piece's steppers wait for a tap.
const OPEN_UP_TO = 4;

/** `ore` is planOre's answer for `pieces`, `owned` the village's levels, and `change` useCalculator's. */
export default function OrePlanner({ pieces, ore, owned, change }) {
    const words = useWords();
    const { t } = words;
    const tables = useTables();
    const [isPicking, setPicking] = useState(false);
    const [openId, setOpenId] = useState();

    const addAction = { title: t('equipment.add'), icon: 'add', onPress: () => setPicking(true) };
    function add(id) {
        change({ pieces: [...pieces, pieceToPlan(id, owned, tables)] });
        setOpenId(id);
    }
    const unplanned = unplannedPieces(pieces, owned, tables);
    const changePieces = useCallback(
        (changed) => change((inputs) => ({ pieces: changed(inputs.pieces) })),
        [change],
    );
    const replace = useCallback(
        (piece) => changePieces((all) => all.map((one) => (one.id === piece.id ? piece : one))),
        [changePieces],
    );
    const remove = useCallback(
        (piece, name) => {
            const others = (all) => all.filter(({ id }) => id !== piece.id);
            changePieces(others);
            offerUndo(t('equipment.removed', { name }), () =>
                changePieces((all) => [piece, ...others(all)]),
            );
        },
        [changePieces, t],
    );
    const listChoices = () =>
        Object.values(tables.equipment)
            .filter(({ id }) => !pieces.some((piece) => piece.id === id))
            .sort((a, b) => a.hero - b.hero)
            .map(({ id }) => ({ value: id, ...describePiece(id, tables, words) }));

    return (
        <>
            {pieces.length === 0 ? (
                <Placeholder
                    icon="diamond"
                    title={t('equipment.empty')}
                    line={t('equipment.emptyLine')}
                    action={{ ...addAction, kind: 'primary' }}
                />
            ) : (
                <OreTotal total={ore.total} isPartial={ore.costs.some(({ error }) => error)} />
            )}
            {pieces.map((piece) => (
                <PieceCard
                    key={piece.id}
                    piece={piece}
                    isOpen={pieces.length <= OPEN_UP_TO || piece.id === openId}
                    onOpen={setOpenId}
                    onChange={replace}
                    onRemove={remove}
                />
            ))}
            {pieces.length > 0 && <ActionButton kind="secondary" {...addAction} />}
            {unplanned.length > 0 && (
                <ActionButton
                    kind="plain"
                    title={t('equipment.addOwned')}
                    onPress={() => change({ pieces: [...pieces, ...unplanned] })}
                />
            )}
            {isPicking && (
                <PickerSheet
                    title={t('equipment.add')}
                    options={listChoices()}
                    onPick={add}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
