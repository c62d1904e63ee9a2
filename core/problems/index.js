import armies from './armies.json' with { type: 'json' };
import curation from './curation.json' with { type: 'json' };
import general from './general.json' with { type: 'json' };
import medals from './medals.json' with { type: 'json' };
import stats from './stats.json' with { type: 'json' };
import tables from './tables.json' with { type: 'json' };
import tools from './tools.json' with { type: 'json' };
import upgrades from './upgrades.json' with { type: 'json' };

/** The English text of every error code, shared by the rules, the server and the app. */
export const PROBLEMS = {
    ...general,
    ...curation,
    ...armies,
    ...upgrades,
    ...medals,
    ...stats,
    ...tools,
    ...tables,
};
