// Every error code with its English text, one file for each area of the product.
import account from './account.json' with { type: 'json' };
import armies from './armies.json' with { type: 'json' };
import bases from './bases.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import console from './console.json' with { type: 'json' };
import layouts from './layouts.json' with { type: 'json' };
import medals from './medals.json' with { type: 'json' };
import records from './records.json' with { type: 'json' };
import reminders from './reminders.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import setup from './setup.json' with { type: 'json' };
import stats from './stats.json' with { type: 'json' };
import upgrades from './upgrades.json' with { type: 'json' };

export const PROBLEMS = {
    ...account,
    ...armies,
    ...bases,
    ...common,
    ...console,
    ...layouts,
    ...medals,
    ...records,
    ...reminders,
    ...settings,
    ...setup,
    ...stats,
    ...upgrades,
};
