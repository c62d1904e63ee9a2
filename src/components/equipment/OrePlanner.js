// The pieces being upgraded, under what they cost together.
import { useCallback, useState } from 'react';

import { topEquipmentLevel } from '../../../core/equipment/ore.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import PickerSheet from '../ui/PickerSheet';
import Placeholder from '../ui/Placeholder';
import OreTotal from './OreTotal';
import PieceCard from './PieceCard';
import { describePiece } from './describePiece';

/** `ore` is planOre's answer for `pieces`, and `change` is useCalculator's. */
export default function OrePlanner({ pieces, ore, change }) {
    const words = useWords();
    const { t } = words;
    const tables = useTables();
    const [isPicking, setPicking] = useState(false);

    const addAction = { title: t('equipment.add'), icon: 'add', onPress: () => setPicking(true) };
    const add = (id) =>
        change({ pieces: [...pieces, { id, current: 1, target: topEquipmentLevel(id, tables) }] });
    const replace = useCallback(
        ({ id }, ...replacements) =>
            change((inputs) => ({
                pieces: inputs.pieces.flatMap((piece) => (piece.id === id ? replacements : piece)),
            })),
        [change],
    );
    const listUnplanned = () =>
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
                <PieceCard key={piece.id} piece={piece} onReplace={replace} />
            ))}
            {pieces.length > 0 && <ActionButton kind="secondary" {...addAction} />}
            {isPicking && (
                <PickerSheet
                    title={t('equipment.add')}
                    options={listUnplanned()}
                    onPick={add}
                    onClose={() => setPicking(false)}
                />
            )}
        </>
    );
}
