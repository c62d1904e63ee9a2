/** With fewer layouts than this in a category, a player has little to choose from. */
export const THIN_BELOW = 5;

const COUNT_LACKING = { picture: 'unpictured', confirmation: 'unconfirmed' };

/**
 * The figure that a cell of the grid shows, and its `rating`: 'empty', 'fine', 'wanting', or 'bare'
 * when all of its layouts are without what `lacks` names.
 */
export function rateCell(counts, lacks) {
    if (!counts?.count) return { figure: 0, rating: 'empty' };
    if (!lacks)
        return { figure: counts.count, rating: counts.count < THIN_BELOW ? 'wanting' : 'fine' };

    const figure = counts[COUNT_LACKING[lacks]];
    if (figure === 0) return { figure, rating: 'fine' };
    return { figure, rating: figure < counts.count ? 'wanting' : 'bare' };
}
