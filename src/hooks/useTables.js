import { useMemo } from 'react';

import { overlayTables } from '../../core/tables/index.js';
import { useTableEdits } from '../store/tableEdits';

/** The game's tables, with the curators' latest rows that this device has seen. */
export function useTables() {
    const edits = useTableEdits((stored) => stored.edits);
    return useMemo(() => overlayTables(edits), [edits]);
}
