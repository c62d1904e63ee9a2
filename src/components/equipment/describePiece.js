/** A piece's `title` and `detail` line, in the game's terms. A plan may outlive its piece's row. */
export function describePiece(id, tables, { t, terms }) {
    const piece = tables.equipment[id];
    if (!piece) return { title: terms.item(id, t('equipment.unknownPiece')) };

    const facts = [
        terms.item(piece.hero, tables.heroLevels[piece.hero]?.name),
        t(`terms.words.${piece.rarity}`, { defaultValue: piece.rarity }),
        piece.unconfirmed && t('equipment.unconfirmed'),
    ];
    return { title: terms.item(id, piece.name), detail: facts.filter(Boolean).join(' · ') };
}
