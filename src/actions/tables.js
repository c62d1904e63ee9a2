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

/** Makes a curator's change, then fetches the rows, also after a refusal: that may be a newer one. */
export const changeTable = (call) => call().finally(() => syncTables().catch(() => {}));
