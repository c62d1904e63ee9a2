import { required } from '../columns.js';
import { createShelfTable } from './002-library.js';

export async function up(db) {
    const addArmyColumns = (table) =>
        table
            .addColumn('name', 'text', required)
            .addColumn('units', 'text', required)
            .addColumn('difficulty', 'text', required)
            .addColumn('purpose', 'text', required)
            .addColumn('notes', 'text', required);
    await createShelfTable(db, 'armies', addArmyColumns, [['level'], ['level', 'difficulty']]);
}
