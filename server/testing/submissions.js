// A test server with one player, who sends things as the app does.
import { randomUUID } from 'node:crypto';

import { madeUpLayoutLink } from '../../core/testing/links.js';
import { startTestServer } from './testServer.js';
import { asForm, plainPicture } from './uploads.js';

export const PLAYER_NAME = 'Chief Mira';

const PICTURE = await plainPicture(320, 180).png().toBuffer();

/** Each sender takes changes to what is sent. A picture's `file` replaces the plain one. */
export function sendersFor(client) {
    const always = () => ({ sendId: randomUUID(), agrees: true, isCredited: true });
    const withPicture = (kind, { file = PICTURE, ...fields }) =>
        client.post(
            `/submissions/${kind}?${new URLSearchParams({ ...always(), ...fields })}`,
            asForm(file),
        );
    return {
        ...client,
        sendLayout: (changes) =>
            withPicture('layout', {
                gameLink: madeUpLayoutLink(randomUUID()),
                title: 'Ring of fire',
                category: 'war',
                ...changes,
            }),
        sendScreenshot: (layoutId, changes) => withPicture('screenshot', { layoutId, ...changes }),
        sendArmy: (changes) =>
            client.post('/submissions/army', {
                ...always(),
                gameLink: 'u10x8s6x0',
                name: 'Dragon rush',
                level: 12,
                difficulty: 'easy',
                ...changes,
            }),
        listSent: async () => (await client.get('/submissions')).body.items,
    };
}

export async function startWithSender(t) {
    const server = await startTestServer(t);
    const newSender = async (displayName = 'Other') =>
        sendersFor(await server.signUp({ displayName }));
    return {
        ...server,
        newSender,
        player: await newSender(PLAYER_NAME),
        decide: (action, { id }, body = {}, curator = server.curator) =>
            curator.post(`/console/submissions/${id}/${action}`, body),
        readQueue: async () => (await server.curator.get('/console/submissions')).body,
    };
}

export const refusalOf = ({ status, body }) => `${status} ${body.code}`;
