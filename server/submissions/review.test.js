import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DECLINED_KEPT_DAYS } from '../../core/submissions/vocabulary.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { DAY_MS } from '../../core/time.js';
import { readEveryTable } from '../testing/database.js';
import { PLAYER_NAME, refusalOf, startWithSender } from '../testing/submissions.js';

/** Has one of each kind sent and approved, and gives a way to read their three items. */
async function publishEachKind({ player, guest, addLayout, decide }, changes) {
    const unpictured = await addLayout({ credit: 'A publisher' });
    const paths = [];
    for (const { body } of [
        await player.sendLayout(changes),
        await player.sendScreenshot(unpictured.id, changes),
        await player.sendArmy(changes),
    ]) {
        const { itemId } = (await decide('approve', body)).body;
        paths.push(`/${body.kind === 'army' ? 'armies' : 'layouts'}/${itemId}`);
    }
    return () => Promise.all(paths.map(async (path) => (await guest.get(path)).body));
}

const creditsOf = ([layout, pictured, army]) => [layout.sentBy, pictured.pictureBy, army.sentBy];

test('approving publishes with the edits and the picture, and the player sees it', async (t) => {
    const { player, guest, decide, readQueue } = await startWithSender(t);
    const { body: sent } = await player.sendLayout();
    assert.deepEqual((await guest.get('/layouts')).body.items, []);

    const edits = { title: 'Ring', category: 'topLeague', traits: ['anti-air'], note: 'Holds.' };
    await decide('approve', sent, edits);
    const [layout] = (await guest.get('/layouts')).body.items;
    assert.deepEqual(layout, { ...layout, ...edits, gameLink: sent.gameLink, sentBy: PLAYER_NAME });
    assert.equal((await guest.get(layout.thumbUrl)).status, 200);

    const [{ state, itemId, title }] = await player.listSent();
    assert.deepEqual([state, itemId, title], ['published', layout.id, 'Ring']);
    assert.deepEqual(await readQueue(), { items: [], next: null, count: 0 });
});

test('a name is credited only if the player chose so and the curator kept it', async (t) => {
    const world = await startWithSender(t);
    const readItems = await publishEachKind(world, { isCredited: false });
    assert.deepEqual(creditsOf(await readItems()), [null, null, null]);

    await world.decide('approve', (await world.player.sendLayout()).body, { keepsCredit: false });
    const { layouts, armies, submissions } = await readEveryTable(world.db);
    assert.ok(!JSON.stringify([layouts, armies, submissions]).includes(PLAYER_NAME));
});

test("Delete account removes what waits and the credits, but no item and nobody else's", async (t) => {
    const world = await startWithSender(t);
    const { db, player, guest, decide, newSender, readQueue } = world;
    const readItems = await publishEachKind(world);
    assert.deepEqual(creditsOf(await readItems()), Array(3).fill(PLAYER_NAME));
    await player.sendLayout({ title: 'Still waiting' });
    const namesake = await newSender(PLAYER_NAME);
    const { itemId } = (await decide('approve', (await namesake.sendLayout()).body)).body;

    await player.delete('/account');
    const items = await readItems();
    assert.deepEqual(creditsOf(items), [null, null, null]);
    assert.equal(items[1].credit, 'A publisher');
    assert.equal((await guest.get(items[1].imageUrl)).status, 200);
    assert.equal((await readQueue()).count, 0);
    assert.equal((await guest.get(`/layouts/${itemId}`)).body.sentBy, PLAYER_NAME);

    // The same holds for an operator who deletes the row by hand.
    await db.deleteFrom('users').where('id', '=', namesake.id).execute();
    assert.doesNotMatch(JSON.stringify(await readEveryTable(db)), /Mira|Still waiting/);
});

test("a screenshot's credit outlasts an edit, and goes with the picture", async (t) => {
    const world = await startWithSender(t);
    const readItems = await publishEachKind(world);
    const [, { id }] = await readItems();
    await world.curator.patch(`/layouts/${id}`, { title: 'Renamed' });
    assert.equal((await readItems())[1].pictureBy, PLAYER_NAME);
    await world.curator.patch(`/layouts/${id}`, { imageUrl: null });
    assert.equal((await readItems())[1].pictureBy, null);
});

test('of double taps and two curators, one decides and the others are told', async (t) => {
    const { player, guest, signUp, decide } = await startWithSender(t);
    const second = await signUp({ role: 'curator' });
    const { body: sent } = await player.sendArmy();
    const answers = await Promise.all([
        decide('approve', sent),
        decide('approve', sent),
        decide('approve', sent, {}, second),
    ]);
    const refused = answers.filter(({ status }) => status !== 200);
    refused.push(await decide('decline', sent, { reason: 'unsuitable' }, second));
    refused.push(await decide('reopen', sent));
    assert.deepEqual(refused.map(refusalOf), Array(4).fill('409 alreadyPublished'));
    assert.equal((await guest.get('/armies')).body.items.length, 1);
    assert.equal(refusalOf(await player.sendArmy()), '409 alreadyInLibrary');
});

test('two players send the same thing: one is published and the other stays, marked', async (t) => {
    const { player, newSender, addLayout, decide, readQueue } = await startWithSender(t);
    const senders = [player, await newSender()];
    const { id } = await addLayout();
    const refusals = [];
    for (const send of [
        (sender) => sender.sendLayout({ gameLink: madeUpLayoutLink(1) }),
        (sender) => sender.sendScreenshot(id),
    ]) {
        const sent = await Promise.all(senders.map(send));
        const answers = await Promise.all(sent.map(({ body }) => decide('approve', body)));
        refusals.push(...answers.map(({ status }) => status).sort());
    }
    assert.deepEqual(refusals, [200, 409, 200, 409]);
    assert.deepEqual(
        (await readQueue()).items.map(({ isNeedless }) => isNeedless),
        [true, true],
    );
    assert.equal(refusalOf(await (await newSender()).sendScreenshot(id)), '409 alreadyPictured');
});

test('a draft with the same link is published only by a curator who was shown it', async (t) => {
    const { db, player, guest, addLayout, decide, readQueue } = await startWithSender(t);
    const { body: sent } = await player.sendLayout();
    const draft = await addLayout({ gameLink: sent.gameLink, state: 'draft', note: 'Kept' });
    assert.equal(refusalOf(await decide('approve', sent)), '409 layoutDuplicate');
    assert.deepEqual((await readEveryTable(db)).pictures, []);

    const [{ holder }] = (await readQueue()).items;
    assert.deepEqual(holder, { id: draft.id, title: draft.title, state: 'draft' });
    await decide('approve', sent, { replaces: holder.id });
    const [{ id, title, note, imageUrl }] = (await guest.get('/layouts')).body.items;
    assert.deepEqual([id, title, note], [draft.id, sent.title, 'Kept']);
    assert.ok(imageUrl);
});

test('a decline gives its reason, can be undone, and is forgotten after a month', async (t) => {
    const { player, curator, decide, readQueue, skip, runJob } = await startWithSender(t);
    const { body: first } = await player.sendLayout();
    skip(1000);
    const { body: second } = await player.sendArmy();
    const [{ imageUrl }] = (await readQueue()).items;

    await decide('decline', first, { reason: 'deadLink' });
    const [, { state, reason }] = await player.listSent();
    assert.deepEqual([state, reason], ['declined', 'deadLink']);
    assert.equal(refusalOf(await decide('approve', first)), '409 alreadyDeclined');
    assert.deepEqual((await curator.get('/console/submissions/count')).body, { count: 1 });

    await decide('reopen', first);
    const queued = (await readQueue()).items.map(({ id }) => id);
    assert.deepEqual(queued, [first.id, second.id]);
    assert.equal((await curator.get(imageUrl)).status, 200);

    await decide('decline', first, { reason: 'poorPicture' });
    skip(DECLINED_KEPT_DAYS * DAY_MS - 60_000);
    await runJob('submissions');
    assert.equal((await player.listSent()).length, 2);
    skip(120_000);
    await runJob('submissions');
    assert.deepEqual(await player.listSent(), [second]);
});

test('the queue warns of a link that a curator has replaced, since it may be dead', async (t) => {
    const { player, curator, addLayout, readQueue } = await startWithSender(t);
    const { id, gameLink, title } = await addLayout();
    await curator.patch(`/layouts/${id}`, { gameLink: madeUpLayoutLink('newer') });
    await player.sendLayout({ gameLink });
    assert.equal((await readQueue()).items[0].replacedIn, title);
});
