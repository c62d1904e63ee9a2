import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fieldsOf } from '../records/readRecord.js';
import { villageFor, withExport, withProfile } from './filing.js';
import { ownedLevels } from './ownedLevels.js';
import { VILLAGES } from './villageKind.js';

const villageOf = (fields) => fieldsOf(VILLAGES, { hall: 12, ...fields });
const exportedAt = (takenAt, more) => ({ tag: '#2PP', takenAt, home: [], builder: [], ...more });

test('a tag finds its village, or the one that was only a hall', () => {
    const [bare, mini, tagged] = [{}, { name: 'Mini', hall: 9 }, { tag: '#2PP' }].map(villageOf);
    for (const [seen, villages, expected] of [
        [{ tag: '#2PP', hall: 13 }, [bare, tagged], tagged],
        [{ tag: '#2PP', hall: 15 }, [bare], bare],
        [{ tag: '#2PP', hall: 9 }, [bare, mini], mini],
        [{ tag: '#2PP', hall: 15 }, [mini], undefined],
        [{ tag: '#2PP', hall: 15 }, [bare, mini], undefined],
        [{ tag: '#9QQ', hall: 12 }, [tagged], undefined],
        [{ tag: null, hall: 12 }, [tagged], undefined],
    ]) {
        assert.equal(villageFor(seen, villages, villages[0]), expected, JSON.stringify(seen));
    }
});

test('an older export replaces a newer one only when asked to', () => {
    const village = villageOf({ exported: exportedAt(2000) });
    const file = (takenAt, options) =>
        withExport(village, exportedAt(takenAt), { hall: 12 }, options);

    assert.throws(() => file(1000), { code: 'exportOlder' });
    assert.equal(file(1000, { evenIfOlder: true }).exported.takenAt, 1000);
    assert.equal(file(2000).exported.takenAt, 2000);
});

test('an older reading never lowers the hall, and a chosen name stays', () => {
    const profile = {
        tag: '#2PP',
        name: 'Ada',
        hall: 12,
        clanTag: null,
        levels: { 1: 2 },
        at: 1000,
    };
    const exportedLater = villageOf({ name: 'Main', hall: 13, exported: exportedAt(2000) });
    const { name, hall, levels } = withProfile(exportedLater, profile);
    assert.deepEqual([name, hall, levels], ['Main', 13, { 1: 2 }]);

    const lookedUpLater = villageOf({ hall: 13, levels: {}, levelsAt: 2000 });
    assert.deepEqual(withProfile(lookedUpLater, profile), {});
    assert.equal(withExport(lookedUpLater, exportedAt(1000), { hall: 12 }).hall, 13);
});

test('a village owns the higher level of its export and its profile', () => {
    const home = [
        { id: 1, level: 3 },
        { id: 1, level: 5 },
        { id: 2, level: 0 },
    ];
    const exported = exportedAt(1, { home, equipment: { 9: 12 } });
    assert.deepEqual(ownedLevels({ exported, levels: { 1: 4, 9: 15 } }), { 1: 5, 9: 15 });
    assert.deepEqual([villageOf(), undefined].map(ownedLevels), [null, null]);
});
