// What a curator does to the library's items.
import { RuleError } from '../../core/RuleError.js';
import { SELECTION_LIMIT } from '../../core/curation/limits.js';
import { readLayoutLink } from '../../core/links/layoutLink.js';
import { curationCalls } from '../api/curation';
import { libraryCalls } from '../api/library';
import { queryClient } from '../api/queryClient';
import { CONSOLE_QUERIES } from '../constants/console';

export function refreshShelf(itemType) {
    queryClient.invalidateQueries({ queryKey: [itemType] });
    queryClient.invalidateQueries({ queryKey: CONSOLE_QUERIES });
}

/** Every id of a list that `fetchPage(cursor)` gives a page of. */
export async function readAllIds(fetchPage) {
    let ids = [];
    let cursor = null;
    do {
        const page = await fetchPage(cursor);
        ids = ids.concat(page.items);
        cursor = page.next;
    } while (cursor);
    return ids;
}

/** Sends a selection of any size. Gives how many were `refused`, and the `undo` of it all. */
async function sendInParts(itemType, ids, send) {
    const undoIds = [];
    let refused = 0;
    for (let start = 0; start < ids.length; start += SELECTION_LIMIT) {
        const answer = await send(ids.slice(start, start + SELECTION_LIMIT));
        if (answer.count > 0) undoIds.push(answer.undoId);
        refused += answer.refused ?? 0;
    }

    async function undo() {
        try {
            let count = 0;
            for (const undoId of undoIds) count += (await curationCalls.undo(undoId)).count;
            if (count === 0) throw new RuleError('undoExpired');
        } finally {
            refreshShelf(itemType);
        }
    }
    return { refused, undo };
}

export const changeStates = (itemType, { ids, ...change }) =>
    sendInParts(itemType, ids, (part) =>
        curationCalls.changeStates(itemType, { ...change, ids: part }),
    );

export const markChecked = (id) => sendInParts('layout', [id], curationCalls.markChecked);

/** An editor's Retire. It retires as a list does, so that Undo brings the reports back too. */
export async function saveAndRetire(itemType, { id, version }, fields) {
    const isEdited = Object.keys(fields).length > 0;
    const saved = isEdited
        ? await libraryCalls.change(itemType, id, { ...fields, version })
        : { version };
    const state = 'retired';
    const { undo } = await changeStates(itemType, { ids: [id], state, version: saved.version });
    return { state, undo };
}

/**
 * Gives a layout another link for the same level. If someone else saved first, the refusal's
 * `details.newer` is the layout as they left it.
 */
export async function replaceLink(layout, pasted) {
    const gameLink = readLayoutLink(pasted).url;
    if (gameLink === layout.gameLink) throw new RuleError('layoutLinkUnchanged');

    const { id, village, level, version } = layout;
    try {
        await libraryCalls.change('layout', id, { gameLink, village, level, version });
    } catch (error) {
        if (error.code !== 'staleEdit') throw error;
        const newer = await libraryCalls.read('layout', id);
        // An earlier try went through, and only its answer was lost.
        if (newer.gameLink === gameLink) return;
        const hasOtherLink = newer.gameLink !== layout.gameLink;
        throw new RuleError(hasOtherLink ? 'linkReplacedMeanwhile' : 'layoutChangedMeanwhile', {
            newer,
        });
    }
}
