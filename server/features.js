import { accountRoutes } from './accounts/routes.js';
import { armyRoutes } from './armies/routes.js';
import { billingRoutes } from './billing/routes.js';
import { curationRoutes } from './curation/routes.js';
import { favouriteRoutes } from './favourites/routes.js';
import { healthRoutes } from './health/routes.js';
import { layoutRoutes } from './layouts/routes.js';
import { leagueRoutes } from './leagues/routes.js';
import { pictureRoutes } from './pictures/routes.js';
import { planRoutes } from './plans/routes.js';
import { reminderRoutes } from './reminders/routes.js';
import { statsRoutes } from './stats/routes.js';
import { tableRoutes } from './tables/routes.js';
import { translationRoutes } from './translation/routes.js';

export const FEATURES = [
    healthRoutes,
    accountRoutes,
    billingRoutes,
    layoutRoutes,
    armyRoutes,
    pictureRoutes,
    curationRoutes,
    favouriteRoutes,
    planRoutes,
    tableRoutes,
    leagueRoutes,
    statsRoutes,
    reminderRoutes,
    translationRoutes,
];
