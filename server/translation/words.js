/** Links and the game's tags: part of no language, and broken by any change. */
export const VERBATIM =
    /(?:https?:\/\/|clashofclans:\/\/|www\.|link\.clashofclans\.com)\S+|#\w+/giu;

export const wordsOf = (text) => text.replace(VERBATIM, ' ').match(/[\p{L}\p{M}]+/gu) ?? [];
