// Messages cut to fit where they are pasted.

// The game's limit is as players report it.
export const CHAT_LIMIT = 128;
export const DISCORD_LIMIT = 2000;
const PART_MARK_LENGTH = '10/10 '.length;

/** `pieces` joined into the fewest parts of `limit` characters, numbered if there are several. */
function intoParts(pieces, joiner, limit) {
    const whole = pieces.join(joiner);
    if (whole.length <= limit) return [whole];

    const parts = [];
    for (const piece of pieces) {
        const longer = `${parts.at(-1)}${joiner}${piece}`;
        if (parts.length > 0 && longer.length <= limit - PART_MARK_LENGTH)
            parts[parts.length - 1] = longer;
        else parts.push(piece);
    }
    return parts.map((part, index) => `${index + 1}/${parts.length}${joiner}${part}`);
}

/** A title goes with its first item, so that no part ends on one. */
function piecesOf({ title, items }) {
    const [first, ...others] = items.map(
        (item, index) => `${item}${index < items.length - 1 ? ',' : '.'}`,
    );
    return [`${title} ${first}`, ...others];
}

/** `lists` are `{title, items}`. The game's chat has no line breaks, and no item is cut in two. */
export function forGameChat(lists) {
    const pieces = lists.filter(({ items }) => items.length > 0).flatMap(piecesOf);
    return pieces.length > 0 ? intoParts(pieces, ' ', CHAT_LIMIT) : [];
}

/** So that a player's name formats nothing and calls nobody. */
const asDiscordText = (line) =>
    line.replace(/[\\*_~`|<[]|^[#>-]/g, '\\$&').replaceAll('@', '@\u200b');

export const forDiscord = (lines) => intoParts(lines.map(asDiscordText), '\n', DISCORD_LIMIT);
