// Every kind of record that a player keeps. A line here gives a kind its routes, its store on the
// device, its sync and its clean-up at sign-out. The app loads this at launch, so keep it light.
import { OWN_BASES } from '../bases/ownBaseKind.js';
import { PLANS } from '../plans/planKind.js';
import { VILLAGES } from '../villages/villageKind.js';
import { LEAGUE_SHEETS } from '../war/sheetKind.js';
import { OWN_ARMIES } from './ownArmyKind.js';

/**
 * A kind is `{name, path, limit, fullCode, fields}`, and may have:
 * - `sizeLimit`, in characters of JSON, for its object and list fields together. Keep `limit` times
 *   this under the 2 MB that Android stores in a key, and under half of that with `idOf`.
 * - `check(fields)`, which throws a RuleError, and may give the fields back tidied.
 * - `idOf(fields)`, an id that two devices derive alike. Such records are merged key by key.
 * - `prefer(field, mine, theirs)`, the side that wins a field which both have changed, if one does.
 * - `isSpare(record, accountRecords)`, true for a guest's record that would add nothing.
 */
export const RECORD_KINDS = [PLANS, VILLAGES, OWN_ARMIES, OWN_BASES, LEAGUE_SHEETS];
