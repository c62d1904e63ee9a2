import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';

import { readImport } from '../../core/import/readImport.js';
import { sampleJson, samplePath, sampleText } from '../../core/testing/samples.js';
import { freshInstall, runCli } from '../testing/cli.js';

const CATALOGUE = 'catalogue/bases.json';

test('the catalogue imports as it is, and a second time adds nothing', async (t) => {
    const env = await freshInstall(t);
    const run = async () => (await runCli(['import', samplePath(CATALOGUE)], env)).stdout;
    assert.match(await run(), /\n4,645 added, 517 duplicate, 0 refused/);
    assert.match(await run(), /\n0 added, 5,162 duplicate, 0 refused/);
});

test('the catalogue reads the same from a spreadsheet', () => {
    const fieldsOf = (text) => readImport(text).map(({ fields }) => fields);
    const csv = Papa.unparse(sampleJson(CATALOGUE).bases, { delimiter: ';' });
    assert.deepEqual(fieldsOf(`\ufeffBases;;\r\n\r\n${csv}`), fieldsOf(sampleText(CATALOGUE)));
});

test('the files that players keep give all their layouts', () => {
    const outline = (name) =>
        readImport(sampleText(`field/import-${name}`)).map(
            ({ fields, isTitleSupplied, hiddenState, notices }) =>
                [
                    isTitleSupplied ? '' : fields.title,
                    fields.category,
                    hiddenState,
                    notices[0]?.code,
                ]
                    .filter(Boolean)
                    .join(' '),
        );
    assert.deepEqual(outline('keyed.json'), ['war', 'war']);
    assert.deepEqual(outline('wrapped.json'), ['One war']);
    assert.deepEqual(outline('sheet.csv'), [
        'Ring trophy',
        'Ring trophy',
        '"Big" box farming importPictureSkipped',
        'Old trophy retired importPictureSkipped',
    ]);
});
