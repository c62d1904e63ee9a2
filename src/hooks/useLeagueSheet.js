import { useCallback, useMemo } from 'react';

import { attempt } from '../../core/RuleError.js';
import { choicesInDraft } from '../../core/medals/worksheet.js';
import { LEAGUE_SHEETS } from '../../core/war/sheetKind.js';
import { seasonAfter, spareSheet, startSheet } from '../../core/war/sheets.js';
import { deleteRecord, saveRecord } from '../actions/records';
import { readDraft } from '../store/drafts';
import { storedRecords } from '../store/records';
import { showFailure } from '../store/toasts';
import { useRecords } from './useRecords';

function sheetAmong(sheets, clanTag, seasonId) {
    const subject = { clanTag, seasonId };
    const id = LEAGUE_SHEETS.idOf(subject);
    return (
        sheets.find((sheet) => sheet.id === id) ?? {
            ...startSheet(sheets, subject, new Date()),
            ...choicesInDraft(readDraft('medals'), subject),
        }
    );
}

/**
 * `[sheet, change]` for a clan's `season`, or with `isAhead` for the league after it. `change` takes
 * some fields, or a function that gives them. Nothing is stored until the first change.
 */
export function useLeagueSheet(clanTag, season, { isAhead = false } = {}) {
    const seasonId = isAhead || !season ? seasonAfter(season) : season.id;
    const sheets = useRecords(LEAGUE_SHEETS);
    const sheet = useMemo(() => sheetAmong(sheets, clanTag, seasonId), [sheets, clanTag, seasonId]);

    const change = useCallback(
        (part) => {
            const stored = storedRecords(LEAGUE_SHEETS);
            const latest = sheetAmong(stored, clanTag, seasonId);
            if (!latest.id && stored.length >= LEAGUE_SHEETS.limit) {
                deleteRecord(LEAGUE_SHEETS, spareSheet(stored).id);
            }
            const fields = { ...latest, ...(typeof part === 'function' ? part(latest) : part) };
            const { error } = attempt(() => saveRecord(LEAGUE_SHEETS, fields));
            if (error) showFailure(error);
        },
        [clanTag, seasonId],
    );
    return [sheet, change];
}
