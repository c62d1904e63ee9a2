import assert from 'node:assert/strict';
import { test } from 'node:test';

import { phoneAdvice } from './phoneAdvice.js';

const INTERFACES = {
    lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }],
    docker0: [{ address: '172.17.0.1', family: 'IPv4', internal: false }],
    wlan0: [{ address: '192.168.1.20', family: 'IPv4', internal: false }],
};

test("it offers the web app on the home network as a QR code, and names this SDK's Expo Go", () => {
    const advice = phoneAdvice({ host: '0.0.0.0', port: 3000 }, INTERFACES);
    assert.match(
        advice,
        /open http:\/\/192\.168\.1\.20:3000\n[▄▀█ \n]{300,}If .* http:\/\/172\.17\.0\.1:3000/,
    );
    assert.match(advice, /expo\.dev\/go\?sdkVersion=57/);
});

test('a server on loopback gets no code', () => {
    assert.match(phoneAdvice({ host: '127.0.0.1', port: 3000 }, INTERFACES), /^No phone can reach/);
});
