import { enGB } from 'date-fns/locale/en-GB';

import { PROBLEMS } from '../../../../core/problems/index.js';
import terms from '../../terms/en.json';
import armies from './armies.json';
import curation from './curation.json';
import general from './general.json';
import medals from './medals.json';
import stats from './stats.json';
import tables from './tables.json';
import tools from './tools.json';
import upgrades from './upgrades.json';

export default {
    dates: enGB,
    texts: {
        ...general,
        ...curation,
        ...armies,
        ...upgrades,
        ...medals,
        ...stats,
        ...tools,
        ...tables,
        errors: PROBLEMS,
        terms,
    },
};
