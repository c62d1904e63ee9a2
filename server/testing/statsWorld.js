// A server and a mock game that has one clan of three players, for the tests of stats and reminders.
import { HOUR_MS, isoAfter } from '../../core/time.js';
import { inventClan, inventMembers, inventWar, startMockGame } from './mockGame.js';
import { startTestServer } from './testServer.js';

export const CLAN_TAG = '#2PP0LY';

export const addressOf = (kind, tag) => `/${kind}s/${encodeURIComponent(tag)}`;

/** `start` makes the server, and is given the other options. */
export async function startStatsWorld(t, { start = startTestServer, env, ...options } = {}) {
    const game = await startMockGame(t, { maxAge: 0 });
    const players = inventMembers({ tag: CLAN_TAG, name: 'Night Lanterns' }, 3);
    const clan = inventClan({ tag: CLAN_TAG, players });
    players.forEach(game.addPlayer);
    game.addClan(clan);

    const server = await start(t, { ...options, env: { ...game.env, ...env } });
    return {
        ...server,
        game,
        clan,
        players,
        user: await server.signUp(),
        /** Puts the clan in an ordinary war that ends in `hours`, and gives that time. */
        setWar(hours, state = 'inWar') {
            const endTime = isoAfter(server.now(), hours * HOUR_MS);
            game.addClan(clan, inventWar({ clan, state, endTime }));
            return endTime;
        },
    };
}
