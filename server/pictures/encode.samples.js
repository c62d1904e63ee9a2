import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';

import { samplePath } from '../../core/testing/samples.js';
import { encodePicture } from './encode.js';

test('real screenshots keep the full thumbnail width within 35 KB', async () => {
    for (const name of readdirSync(samplePath('pictures'))) {
        const { thumb } = await encodePicture(readFileSync(samplePath(`pictures/${name}`)));
        assert.ok(thumb.length <= 35_000, name);
        assert.equal((await sharp(thumb).metadata()).width, 480, name);
    }
});
