import { RuleError } from '../RuleError.js';
import {
    choiceField,
    listField,
    objectField,
    optional,
    textField,
    wholeField,
} from '../records/fields.js';
import { TAG_TEXT_LIMIT } from '../tags.js';
import { BONUS_RULES } from './bonusRules.js';
import { STARS_PER_ATTACK } from './rules.js';

export const USUAL_STARS_PER_ATTACK = 2;
export const MOST_GUARANTEED = 12;

/** What a leader has decided for one clan in one season. Members are known by their tags. */
export const LEAGUE_SHEETS = {
    name: 'leagueSheets',
    path: '/league-sheets',
    limit: 200,
    sizeLimit: 4500,
    fullCode: 'leagueSheetsFull',
    fields: {
        clanTag: textField(TAG_TEXT_LIMIT),
        seasonId: textField(40),
        // Told by the leader, where the game or the tables leave them open.
        playedLeague: optional(wholeField(1, 999_999_999)),
        guaranteed: optional(wholeField(0, MOST_GUARANTEED)),
        warSize: optional(wholeField(1, 50)),
        rule: choiceField(BONUS_RULES, 'stars'),
        // Null while the rule chooses. With `givenAt`, these are the season's recipients.
        bonusIds: optional({ ...listField(100), items: textField(TAG_TEXT_LIMIT) }),
        givenAt: optional(textField(40)),
        always: objectField({}),
        away: objectField({}),
        starsPerAttack: wholeField(1, STARS_PER_ATTACK, USUAL_STARS_PER_ATTACK),
    },
    check({ away }) {
        if (!Object.values(away).every(Array.isArray)) {
            throw new RuleError('recordInvalid', { field: 'away' });
        }
    },
    idOf: ({ clanTag, seasonId }) => `${clanTag}_${seasonId}`.replace(/[^\w-]/g, '').slice(0, 64),
};
