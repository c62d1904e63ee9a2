import { readWar } from '../../core/war/readWar.js';

const LEAGUE_STATES = ['preparation', 'inWar', 'ended'];
const NOT_DRAWN = '#0';

/** Each round's war tags, without those not yet drawn, and no war twice. */
function drawnWarTags(rounds) {
    const seen = new Set([NOT_DRAWN]);
    return rounds.map(({ warTags }) => {
        const fresh = [...new Set(warTags)].filter((tag) => !seen.has(tag));
        for (const tag of fresh) seen.add(tag);
        return fresh;
    });
}

const readClan = ({ tag, name, members = [] }) => ({
    tag,
    name,
    members: members.map((member) => ({
        tag: member.tag,
        name: member.name,
        hall: member.townHallLevel,
    })),
});

/**
 * `{league, isSearching}`. The league is as `core/war/league.js` describes it, or null outside one;
 * its `unreadWars` are drawn, but not shown by the game. To take fewer requests, `ownOnly` reads just
 * the clan's own wars, and `recentOnly` just the two rounds that can be on. `onProgress` is given
 * `{read, total}`, in wars.
 */
export async function readLeague(
    game,
    clanTag,
    { ownOnly, recentOnly, onProgress, ...options } = {},
) {
    const group = await game.leagueGroup(clanTag, options);
    if (!LEAGUE_STATES.includes(group?.state) || !group.rounds?.length) {
        return { league: null, isSearching: group?.state === 'searching' };
    }
    const drawn = drawnWarTags(group.rounds);
    const firstRead = recentOnly ? drawn.findLastIndex((tags) => tags.length > 0) - 1 : 0;
    const tagsByRound = drawn.map((tags, index) => (index < firstRead ? [] : tags));
    const total = tagsByRound.flat().length;
    let read = 0;

    async function fetchWar(tag, round) {
        const war = readWar(await game.leagueWar(tag, options), clanTag);
        read += 1;
        onProgress?.({ read, total });
        return war && { round, ...war };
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
    const rounds = tagsByRound.map((tags, index) => readRound(tags, index + 1));
    const wars = (await Promise.all(rounds)).flat();
    const league = {
        season: group.season,
        state: group.state,
        roundCount: group.rounds.length,
        clans: group.clans.map(readClan),
        wars: wars.filter(Boolean),
        unreadWars: wars.filter((war) => !war).length,
    };
    return { league, isSearching: false };
}
