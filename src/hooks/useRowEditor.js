import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { RuleError } from '../../core/RuleError.js';
import { readRow } from '../../core/tables/readRow.js';
import { changeTable } from '../actions/tables';
import { tableCalls } from '../api/tables';
import { useTableEdits } from '../store/tableEdits';
import { useLeaveGuard } from './useConfirm';
import { useTables } from './useTables';

/** Edits the row of `table` under `rowKey`, or without a key a new one. */
export function useRowEditor(table, rowKey) {
    const navigation = useNavigation();
    const tables = useTables();
    const edit = useTableEdits(({ edits }) =>
        edits.find((row) => row.table === table && row.key === rowKey),
    );
    const latest = { row: tables[table][rowKey] ?? {}, version: edit?.version ?? 0 };
    // Once typing starts, the form keeps the version that it started from.
    const [draft, setDraft] = useState(null);
    const { row, version } = draft ?? latest;

    function publish() {
        const { key, value } = readRow(table, row, { key: rowKey, tables });
        if (!rowKey && tables[table][key]) throw new RuleError('rowExists', { key });
        return tableCalls.publish(table, key, { value, version });
    }
    const retire = () => tableCalls.retire(table, rowKey, version);
    const action = useMutation({
        mutationFn: (name) => changeTable(async () => ({ publish, retire })[name]()),
    });

    useLeaveGuard(draft !== null && !action.isSuccess);
    useEffect(() => {
        if (action.isSuccess) navigation.goBack();
    }, [action.isSuccess, navigation]);

    const replaceDraft = (next) => {
        if (action.error?.code === 'staleEdit') action.reset();
        setDraft(next);
    };
    return {
        row,
        action,
        isEdited: Boolean(edit),
        isChanged: draft !== null,
        change: (changed) => replaceDraft({ row: changed, version }),
        loadLatest: () => replaceDraft(null),
    };
}
