import * as accounts from './001-accounts.js';
import * as library from './002-library.js';
import * as curation from './003-curation.js';
import * as armies from './004-armies.js';
import * as leagues from './005-leagues.js';
import * as stats from './006-stats.js';
import * as tallies from './007-tallies.js';
import * as consoleIndexes from './008-console-indexes.js';

/** In the order they run. A released migration never changes: add another. */
export const migrations = {
    '001-accounts': accounts,
    '002-library': library,
    '003-curation': curation,
    '004-armies': armies,
    '005-leagues': leagues,
    '006-stats': stats,
    '007-tallies': tallies,
    '008-console-indexes': consoleIndexes,
};
