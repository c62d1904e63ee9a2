import { TABLE_NAMES } from '../../core/tables/index.js';
import { tableCalls } from '../api/tables';
import { useTableEdits } from '../store/tableEdits';
import { makeQueue } from './inTurn';

const inTurn = makeQueue();

/** Takes the curators' rows of each table that has changed. Usually that is one small request. */
export const syncTables = () =>
    inTurn(async () => {
        const { items } = await tableCalls.versions();
        const isBehind = ({ name, version }) =>
            TABLE_NAMES.includes(name) &&
            version !== (useTableEdits.getState().versions[name] ?? 0);

        for (const { name } of items.filter(isBehind)) {
            const table = await tableCalls.edits(name);
            useTableEdits.setState(({ edits, versions }) => ({
                edits: [...edits.filter((edit) => edit.table !== name), ...table.items],
                versions: { ...versions, [name]: table.version },
            }));
        }
    });

// Also after a refusal, which may mean a newer row. If this fails, the next sync catches up.
const thenSync = (call) => call.finally(() => syncTables().catch(() => {}));

export const publishTableRow = (table, key, value, version) =>
    thenSync(tableCalls.publish(table, key, { value, version }));

export const retireTableRow = (table, key, version) =>
    thenSync(tableCalls.retire(table, key, version));
