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
    assert.match(await run(), /\n4,955 added, 207 duplicate, 0 refused/);
    assert.match(await run(), /\n0 added, 5,162 duplicate, 0 refused/);
});

test('the catalogue reads the same from a spreadsheet', () => {
    const fieldsOf = (text) => readImport(text).map(({ fields }) => fields);
    const csv = Papa.unparse(sampleJson(CATALOGUE).bases, { delimiter: ';' });
    assert.deepEqual(fieldsOf(`\ufeffBases;;\r\n\r\n${csv}`), fieldsOf(sampleText(CATALOGUE)));
});
