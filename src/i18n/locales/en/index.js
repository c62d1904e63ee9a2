import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { getLocales } from 'expo-localization';

import { PROBLEMS } from '../../../../core/problems/index.js';
import account from './account.json';
import armies from './armies.json';
import bases from './bases.json';
import common from './common.json';
import console from './console.json';
import layouts from './layouts.json';
import medals from './medals.json';
import records from './records.json';
import reminders from './reminders.json';
import settings from './settings.json';
import setup from './setup.json';
import stats from './stats.json';
import terms from './terms.json';
import upgrades from './upgrades.json';

export const dates = getLocales()[0].regionCode === 'US' ? enUS : enGB;

export const parts = [
    account,
    armies,
    bases,
    common,
    console,
    layouts,
    medals,
    records,
    reminders,
    settings,
    setup,
    stats,
    upgrades,
    { terms, errors: PROBLEMS },
];
