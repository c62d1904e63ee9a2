import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkArmy } from '../../core/armies/checkArmy.js';
import { GROUP_NAMES, listContents, measureContents } from '../../core/armies/contents.js';
import { DIFFICULTIES } from '../../core/armies/vocabulary.js';
import { libraryLevels } from '../../core/library/levels.js';
import { readArmyLink } from '../../core/links/armyLink.js';
import { bundledTables } from '../../core/tables/index.js';
import { startTestServer } from '../testing/testServer.js';
import { armyShelf } from './shelf.js';

const starters = await armyShelf.starters();

test('every hall is served four starters or more: each difficulty, war and farming', async (t) => {
    const { guest } = await startTestServer(t, { starters: true });
    for (const level of libraryLevels('main')) {
        const { items } = (await guest.get(`/armies?level=${level}`)).body;
        const marks = items.flatMap(({ difficulty, purpose }) => [difficulty, purpose]);
        assert.ok(items.length >= 4, `level ${level}`);
        assert.deepEqual(new Set(marks), new Set([...DIFFICULTIES, 'war', 'farming']));
    }
});

test('every starter is legal and fills each camp, slot and castle of its hall', () => {
    for (const { name, level, gameLink } of starters) {
        const army = readArmyLink(gameLink);
        assert.deepEqual(checkArmy(army, level), { problems: [], unknowns: [] }, name);

        const meters = measureContents(listContents(army));
        for (const meter of [...GROUP_NAMES, 'heroSlots']) {
            assert.equal(meters[meter].used, bundledTables.hallCapacities[level][meter], name);
        }
    }
});

test('every starter has its own name and mix of units, and notes for each phase', () => {
    const mixOf = ({ gameLink }) => {
        const { troops, spells } = readArmyLink(gameLink);
        return [troops, spells].map((stacks) => stacks.map(({ id }) => id).sort()).join('/');
    };
    assert.equal(new Set(starters.map(({ name }) => name)).size, starters.length);
    assert.equal(new Set(starters.map(mixOf)).size, starters.length);

    for (const { name, gameLink, notes } of starters) {
        assert.match(notes, /^Funnel: .+\nDeploy: /, name);
        assert.equal(notes.includes('\nSpells: '), readArmyLink(gameLink).spells.length > 0, name);
    }
});

test('a starter is marked as model-written until a curator edits it', async (t) => {
    const { curator, guest } = await startTestServer(t, { starters: true });
    const { items } = (await guest.get('/armies?limit=100')).body;
    assert.equal(items.filter(({ isModelWritten }) => isModelWritten).length, starters.length);

    const markAfter = async (change) =>
        (await curator.patch(`/armies/${items[0].id}`, change)).body.isModelWritten;
    assert.equal(await markAfter({ state: 'retired' }), true);
    assert.equal(await markAfter({ state: 'published', notes: items[0].notes }), true);
    assert.equal(await markAfter({ notes: 'Tried in three wars.' }), false);
});
