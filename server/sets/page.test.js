import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findSetParameters, writeSetPath } from '../../core/bases/sets.js';
import { madeUpLayoutLink } from '../../core/testing/links.js';
import { wordsIn } from '../sharing/words.js';
import { startTestServer } from '../testing/testServer.js';
import { describeSetPage } from './page.js';

test("a set's page has its bases in order, as they are now, and none that is hidden", async (t) => {
    const { db, addLayout, curator } = await startTestServer(t);
    const queryOf = (set) => findSetParameters(writeSetPath(set));
    const describe = (set) => describeSetPage(db, queryOf(set), wordsIn('en'));
    const shown = await addLayout({ title: 'Shown' });
    const hidden = [await addLayout({ state: 'draft' }), await addLayout({ state: 'retired' })].map(
        ({ id }) => ({ layoutId: id }),
    );
    const [own, newer] = [madeUpLayoutLink(1, { hall: 9, slot: 'BB2' }), madeUpLayoutLink(2)];
    await curator.patch(`/layouts/${shown.id}`, { gameLink: newer });

    const entries = [{ gameLink: own }, ...hidden, { layoutId: shown.id }];
    assert.deepEqual(await describe({ entries }), {
        title: 'A set of bases',
        imagePath: null,
        links: [
            { title: 'Builder Hall 9', gameLink: own, thumbUrl: null },
            { title: 'Shown', gameLink: newer, thumbUrl: null },
        ],
    });
    assert.equal(await describe({ entries: hidden }), null);
});
