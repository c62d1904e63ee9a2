import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
    DAILY_LIMIT,
    QUEUE_LIMIT,
    UPLOAD_LIMIT,
    WAITING_LIMIT,
} from '../../core/submissions/vocabulary.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { DAY_MS } from '../../core/time.js';
import { inBatches } from '../db/helpers.js';
import { readEveryTable } from '../testing/database.js';
import { refusalOf, sendersFor, startWithSender } from '../testing/submissions.js';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

test('until it is approved, nobody else reaches a submission or its picture', async (t) => {
    const { db, player, guest, curator, newSender, readQueue } = await startWithSender(t);
    const { status, body: sent } = await player.sendLayout();
    assert.deepEqual([status, sent.state, sent.level], [201, 'waiting', 12]);
    assert.deepEqual(await player.listSent(), [sent]);

    const [{ imageUrl }] = (await readQueue()).items;
    const picture = await curator.get(imageUrl);
    assert.equal(picture.headers['content-type'], 'image/webp');
    assert.equal(picture.headers['cache-control'], 'no-store');

    const other = await newSender();
    const [{ pictureId }] = (await readEveryTable(db)).submissions;
    for (const stranger of [guest, other]) {
        assert.equal((await stranger.get(imageUrl)).status, 403);
        assert.equal((await stranger.get(`/pictures/${pictureId}/large.webp`)).status, 404);
        assert.equal((await stranger.get(`/layouts/${sent.id}`)).status, 404);
        assert.deepEqual((await stranger.get('/layouts')).body.items, []);
    }
    assert.deepEqual(await other.listSent(), []);
    assert.equal(refusalOf(await other.delete(`/submissions/${sent.id}`)), '404 submissionGone');
    assert.equal((await readQueue()).count, 1);
});

test('what cannot be published is refused with its cause, and leaves nothing', async (t) => {
    const { player, guest, addLayout } = await startWithSender(t);
    const draft = await addLayout({ state: 'draft' });
    const refusals = [
        [await sendersFor(guest).sendArmy(), '401 signInRequired'],
        [await player.sendArmy({ agrees: false }), '400 badRequest'],
        [await player.sendArmy({ agrees: undefined }), '400 badRequest'],
        [await player.sendLayout({ agrees: false }), '400 badRequest'],
        [await player.sendLayout({ category: 'topLeague' }), '400 badRequest'],
        [await player.sendLayout({ gameLink: 'hello' }), '400 layoutLinkMissing'],
        [await player.sendLayout({ file: 'not a picture' }), '400 pictureUnreadable'],
        [await player.sendArmy({ level: 2 }), '400 armyLevelUnsupported'],
        [await player.sendScreenshot(draft.id), '404 itemNotFound'],
        [await player.sendScreenshot(randomUUID()), '404 itemNotFound'],
    ];
    for (const [answer, expected] of refusals) assert.equal(refusalOf(answer), expected);
    assert.deepEqual(await player.listSent(), []);
});

test('only a published link, or the same player twice, is told that it is a duplicate', async (t) => {
    const { player, newSender, addLayout } = await startWithSender(t);
    const published = await addLayout();
    const refusal = await player.sendLayout({ gameLink: `Try ${published.gameLink}!` });
    assert.equal(refusalOf(refusal), '409 alreadyInLibrary');
    assert.equal(refusal.body.details.id, published.id);

    const unseen = [
        await addLayout({ state: 'draft' }),
        await addLayout({ state: 'retired' }),
        (await (await newSender()).sendLayout()).body,
    ];
    const alike = ({ status, body }) => ({ ...body, status, id: 0, gameLink: 0, sentAt: 0 });
    const ofNewLink = alike(await player.sendLayout());
    for (const { gameLink } of unseen) {
        assert.deepEqual(alike(await player.sendLayout({ gameLink })), ofNewLink);
        assert.equal(refusalOf(await player.sendLayout({ gameLink })), '409 alreadySent');
    }
});

test('a repeated request makes no twin: at once, after approval or after withdrawal', async (t) => {
    const { player, decide, readQueue } = await startWithSender(t);
    const layout = { sendId: randomUUID(), gameLink: madeUpLayoutLink(1) };
    const answers = await times(3, () => player.sendLayout(layout));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
    await decide('approve', answers[0].body);
    assert.equal((await player.sendLayout(layout)).body.state, 'published');

    const army = { sendId: randomUUID() };
    await player.delete(`/submissions/${(await player.sendArmy(army)).body.id}`);
    assert.equal((await player.sendArmy(army)).body.state, 'withdrawn');
    assert.equal((await player.listSent()).length, 1);
    assert.equal((await readQueue()).count, 0);
});

test('the limits hold when requests race, and withdrawing does not reset the day', async (t) => {
    const { player, skip, newSender } = await startWithSender(t);
    const sendMany = (count) => times(count, (at) => player.sendArmy({ gameLink: `u${at + 1}x0` }));
    async function withdrawAll() {
        for (const { id } of await player.listSent()) await player.delete(`/submissions/${id}`);
    }

    const refused = (await sendMany(WAITING_LIMIT + 3)).filter(({ status }) => status !== 201);
    assert.deepEqual(refused.map(refusalOf), Array(3).fill('409 tooManyWaiting'));
    await withdrawAll();
    await sendMany(DAILY_LIMIT - WAITING_LIMIT);
    await withdrawAll();
    assert.equal(refusalOf(await player.sendLayout()), '409 tooManySent');
    assert.equal((await (await newSender()).sendArmy()).status, 201);
    skip(DAY_MS);
    assert.equal((await player.sendArmy()).status, 201);
});

test('a full queue takes nothing more, from anyone', async (t) => {
    const { db, player, newSender } = await startWithSender(t);
    await player.sendArmy();
    const row = await db.selectFrom('submissions').selectAll().executeTakeFirst();
    const rows = await times(QUEUE_LIMIT - 1, (at) => ({ ...row, id: `${at}`, sendId: `${at}` }));
    for (const batch of inBatches(rows)) await db.insertInto('submissions').values(batch).execute();
    assert.equal(refusalOf(await (await newSender()).sendArmy()), '409 queueFull');
});

test('withdrawing erases the words and the picture, but not what is published', async (t) => {
    const { db, player, decide } = await startWithSender(t);
    const { body: sent } = await player.sendLayout();
    const answers = await times(2, () => player.delete(`/submissions/${sent.id}`));
    assert.deepEqual(
        answers.map(({ status }) => status),
        [204, 204],
    );
    const { submissions } = await readEveryTable(db);
    assert.doesNotMatch(JSON.stringify(submissions), /Ring of fire|Mira|TH12|Buffer/);
    assert.equal(refusalOf(await decide('approve', sent)), '404 submissionGone');

    const { body: army } = await player.sendArmy();
    await decide('approve', army);
    assert.equal(refusalOf(await player.delete(`/submissions/${army.id}`)), '409 alreadyPublished');
});

test('unreadable files count towards a limit too', async (t) => {
    const { player } = await startWithSender(t);
    const answers = await times(UPLOAD_LIMIT, () => player.sendLayout({ file: 'no picture' }));
    assert.deepEqual([...new Set(answers.map(refusalOf))], ['400 pictureUnreadable']);
    assert.equal(refusalOf(await player.sendLayout()), '409 tooManySent');
});
