import assert from 'node:assert/strict';
import { test } from 'node:test';

import { networkOf } from './network.js';

const of = (ip) => networkOf({ ip });

test('an IPv6 /64 counts as one address, and IPv4 as itself in either spelling', () => {
    assert.equal(of('2001:db8:0:7::1'), of('2001:DB8:0:7:ffff::2'));
    assert.notEqual(of('2001:db8:0:7::1'), of('2001:db8:0:8::1'));
    assert.equal(of('::ffff:192.0.2.9'), '192.0.2.9');
    assert.notEqual(of('192.0.2.9'), of('192.0.2.10'));
    assert.equal(of('not an address'), of('nor this'));
});
