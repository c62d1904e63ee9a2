// The inputs of My medals and My clan. A clan that is looked up has its own sheets, in `core/war`.
import { USUAL_STARS_PER_ATTACK } from '../war/sheetKind.js';
import { FULL_STARS } from './rules.js';

export const BLANK_WORKSHEET = {
    section: 'mine',
    league: 48000010,
    position: 1,
    stars: FULL_STARS,
    bonus: false,
    held: 0,
    goal: 0,
    warSize: 15,
    warsWon: 0,
    roster: [],
    bonusIds: null,
    // For the roster's line-ups. Until the leader sets the rounds left, they follow from the stars.
    roundsLeft: null,
    always: {},
    away: {},
    starsPerAttack: USUAL_STARS_PER_ATTACK,
};

export const NO_ROSTER = { roster: [], bonusIds: null, always: {}, away: {} };

/** A player's plan and a clan's are two plans, and so are those of two leagues. */
export const subjectOfPlan = ({ section, league }) => `${section} ${league}`;

/** The first release kept a looked-up season's choices among these inputs. They start its sheet. */
export function choicesInDraft(draft, { clanTag, seasonId }) {
    if (draft?.clanTag !== clanTag || draft.seasonId !== seasonId) return {};
    const { playedLeague = null, bonusIds = null, hasOwnRoster } = draft;
    return { playedLeague, bonusIds: hasOwnRoster ? null : bonusIds };
}

/** The change that copies a looked-up season here, to be corrected by hand or saved as a plan. */
export function copyOfSeason({ league, position, warSize, warsWon }, { members, givenIds }) {
    const roster = members.map(({ id, name, hall, stars, attacks, missedAttacks }) => ({
        id,
        name,
        hall,
        stars,
        attacks,
        missedAttacks,
    }));
    const standing = { league, position, warSize, warsWon };
    return {
        ...NO_ROSTER,
        ...standing,
        roster,
        bonusIds: givenIds,
        roundsLeft: null,
        hasOwnRoster: true,
    };
}
