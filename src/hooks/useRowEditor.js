// The life of a curator's form for one row of a game table.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { RuleError } from '../../core/RuleError.js';
import { reapplyEdits } from '../../core/curation/reapplyEdits.js';
import { overlayTables } from '../../core/tables/index.js';
import { readRow } from '../../core/tables/readRow.js';
import { publishTableRow, retireTableRow, syncTables } from '../actions/tables';
import { useTableEdits } from '../store/tableEdits';
import { showFailure, showToast } from '../store/toasts';
import { useLeaveWhenSaved } from './useLeaveWhenSaved';
import { useTables } from './useTables';
import { useWords } from './useWords';

/** The row as this device knows it. A bundled or new one has version 0. */
function findRow(edits, table, rowKey) {
    const edit = edits.find((row) => row.table === table && row.key === rowKey);
    return { row: overlayTables(edits)[table][rowKey], version: edit?.version ?? 0 };
}

/** Edits the row of `table` under `rowKey`, or without a key a new one. */
export function useRowEditor(table, rowKey) {
    const { t } = useWords();
    const tables = useTables();
    const edits = useTableEdits((stored) => stored.edits);
    // Once typing starts, the form keeps what it was opened on, so a newer save is not overwritten.
    const [draft, setDraft] = useState(null);
    const opened = draft?.opened ?? findRow(edits, table, rowKey);
    const row = draft?.row ?? opened.row ?? {};

    const publishing = useMutation({
        async mutationFn() {
            const { key, value } = readRow(table, row, { key: rowKey, tables });
            if (!rowKey && tables[table][key]) throw new RuleError('rowExists', { key });
            await publishTableRow(table, key, value, opened.version);
        },
        onSuccess: () => showToast(t('tables.published'), 'green'),
    });
    const retiring = useMutation({
        mutationFn: () => retireTableRow(table, rowKey, opened.version),
        onSuccess: () => showToast(t('tables.retired'), 'green'),
    });
    const isChanged = draft !== null;
    useLeaveWhenSaved({ isChanged, isSaved: publishing.isSuccess || retiring.isSuccess });

    function takeNewer() {
        const newer = findRow(useTableEdits.getState().edits, table, rowKey);
        setDraft(
            (typed) =>
                typed && {
                    opened: newer,
                    row: reapplyEdits(typed.opened.row, typed.row, newer.row),
                },
        );
        publishing.reset();
        retiring.reset();
        showToast(t('console.newerLoaded'));
    }

    return {
        row,
        isChanged,
        canRetire: opened.version > 0,
        isPublishing: publishing.isPending,
        isRetiring: retiring.isPending,
        error: publishing.error ?? retiring.error,
        change: (changed) => setDraft({ opened, row: changed }),
        loadNewer: () => syncTables().then(takeNewer, showFailure),
        publish() {
            retiring.reset();
            publishing.mutate();
        },
        retire() {
            publishing.reset();
            retiring.mutate();
        },
    };
}
