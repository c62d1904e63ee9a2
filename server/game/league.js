import { readWar } from './wars.js';

const LEAGUE_STATES = ['preparation', 'inWar', 'ended'];
const NOT_DRAWN = '#0';

/** Each round's war tags, without those not yet drawn, and no war twice. */
function drawnWarTags(rounds) {
    const seen = new Set([NOT_DRAWN]);
    return rounds.map(({ warTags }) => warTags.filter((tag) => !seen.has(tag) && seen.add(tag)));
}

const readClan = ({ tag, name, members = [] }) => ({
    tag,
    name,
    members: members.map((member) => ({ tag: member.tag, name: member.name })),
});

/**
 * A clan's war league, or null outside one: `{season, state, roundCount, clans, wars, unreadWars}`.
 * `wars` are `readWar`'s, in order, each with its `tag` and its `round` from 1; `unreadWars` counts
 * those that are drawn but that the game does not show. `ownOnly` reads just the clan's own wars,
 * which takes fewer requests.
 */
export async function readLeague(game, clanTag, { ownOnly = false, background = false } = {}) {
    const group = await game.leagueGroup(clanTag, { background });
    if (!LEAGUE_STATES.includes(group?.state) || !group.rounds?.length) return null;

    async function fetchWar(tag, round) {
        const war = readWar(await game.leagueWar(tag, { background }), clanTag);
        return war && { tag, round, ...war };
    }

    const wholeRound = (tags, round) => Promise.all(tags.map((tag) => fetchWar(tag, round)));

    // A tag does not tell who fights in its war.
    async function ownWarOfRound(tags, round) {
        for (const tag of tags) {
            const war = await fetchWar(tag, round);
            if (war?.clan.tag === clanTag) return [war];
        }
        return [];
    }

    const readRound = ownOnly ? ownWarOfRound : wholeRound;
    const rounds = drawnWarTags(group.rounds).map((tags, index) => readRound(tags, index + 1));
    const wars = (await Promise.all(rounds)).flat();
    return {
        season: group.season,
        state: group.state,
        roundCount: group.rounds.length,
        clans: group.clans.map(readClan),
        wars: wars.filter(Boolean),
        unreadWars: wars.filter((war) => !war).length,
    };
}
