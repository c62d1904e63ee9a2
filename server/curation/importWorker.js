import { RuleError } from '../../core/RuleError.js';
import { openDatabase } from '../db/open.js';
import { importLayouts } from './importLayouts.js';

/** Gives the report as JSON text, or a `refusal`: an error loses its class between threads. */
export default async function importOnOwnConnection({ place, bytes, options, now }) {
    const db = await openDatabase(place);
    try {
        return { json: JSON.stringify(await importLayouts(db, bytes, options, now)) };
    } catch (error) {
        if (error instanceof RuleError) return { refusal: [error.code, error.details] };
        throw new Error(error.stack);
    } finally {
        await db.destroy();
    }
}
