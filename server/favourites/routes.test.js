import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { FAVOURITES_LIMIT } from '../../core/library/vocabulary.js';
import { startTestServer } from '../testing/testServer.js';

const entryOf = ({ id }) => ({ itemType: 'layout', itemId: id });

test('two devices changing different favourites at once lose none', async (t) => {
    const { signUp, addLayout } = await startTestServer(t);
    const player = await signUp();
    const [a, b, c] = await Promise.all(['A', 'B', 'C'].map((title) => addLayout({ title })));
    await player.put('/favourites', { add: [entryOf(a), entryOf(a)] });

    await Promise.all([
        player.put('/favourites', { add: [entryOf(b)], remove: [entryOf(a)] }),
        player.put('/favourites', { add: [entryOf(c)] }),
    ]);
    const { items } = (await player.get('/favourites')).body;
    assert.deepEqual(items.map(({ item }) => item.title).sort(), ['B', 'C']);
});

test('a change answers the new list, unless it is asked not to', async (t) => {
    const { signUp, addLayout } = await startTestServer(t);
    const player = await signUp();
    const [a, b] = [entryOf(await addLayout()), entryOf(await addLayout())];

    assert.equal((await player.put('/favourites?list=false', { add: [a] })).status, 204);
    assert.equal((await player.put('/favourites', { add: [b] })).body.items.length, 2);
});

test('a retired favourite stays listed without its item, and returns when published again', async (t) => {
    const { curator, signUp, addLayout } = await startTestServer(t);
    const player = await signUp();
    const layout = await addLayout();
    await player.put('/favourites', { add: [entryOf(layout)] });

    for (const [state, id] of [
        ['retired', undefined],
        ['published', layout.id],
    ]) {
        await curator.patch(`/layouts/${layout.id}`, { state });
        assert.equal((await player.get('/favourites')).body.items[0].item?.id, id);
    }
});

test('past the limit, nothing is added', async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const some = (length) => Array.from({ length }, () => entryOf({ id: randomUUID() }));
    await player.put('/favourites', { add: some(FAVOURITES_LIMIT - 1) });

    assert.equal((await player.put('/favourites', { add: some(2) })).body.code, 'favouritesFull');
    assert.equal((await player.get('/favourites')).body.items.length, FAVOURITES_LIMIT - 1);
});

test("a guest's favourites keep their order when they join the account", async (t) => {
    const player = await (await startTestServer(t)).signUp();
    const ids = Array.from({ length: 20 }, () => randomUUID());
    const { body } = await player.put('/favourites', { add: ids.map((id) => entryOf({ id })) });
    assert.deepEqual(
        body.items.map(({ itemId }) => itemId),
        ids,
    );
});
