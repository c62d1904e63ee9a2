import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { attempt } from './RuleError.js';
import { DURATION_TEXT_LIMIT, readDuration } from './durations.js';
import { forAll } from './testing/property.js';

const hoursIn = (text) => readDuration(text) / 3600;

test('reads durations as people type them', () => {
    const hours = {
        '10h': 10,
        '1d 12h': 36,
        '1D12H': 36,
        '1,5 h': 1.5,
        '.5d': 12,
        ' 20 ': 20,
        0: 0,
        '1h30': 1.5,
        '1d 12': 36,
        '2:30': 2.5,
        '1 week, 2 days and 30 mins': 216.5,
        '\u200e１０\u00a0ｈ': 10,
    };
    for (const [text, expected] of Object.entries(hours))
        assert.equal(hoursIn(text), expected, text);
});

test('reads the unit words of every language of the app', () => {
    const sameTime = [
        '2 Tage 3 Std. 30 Min.',
        '2 días y 3 horas 30 minutos',
        '2j 3h 30mn',
        '2 giorni 3 ore e 30 minuti',
        '2 dias 3 horas 30 min',
        '2 ДНЯ 3 часа 30 минут',
        '2g 3sa 30dk',
    ];
    for (const text of sameTime) assert.equal(hoursIn(text), 51.5, text);
});

test('names what is wrong with a duration', () => {
    const codes = {
        ' ': 'durationMissing',
        soon: 'durationInvalid',
        '-5h': 'durationInvalid',
        '1-2h': 'durationInvalid',
        '10 8': 'durationInvalid',
        '10h 8h': 'durationInvalid',
        '2 months': 'durationInvalid',
        '1,500 m': 'durationAmbiguous',
        '1001d': 'durationTooLong',
        ['1'.repeat(DURATION_TEXT_LIMIT + 1)]: 'textTooLong',
    };
    for (const [text, code] of Object.entries(codes))
        assert.throws(() => readDuration(text), { code }, text);
});

test('days, hours and minutes add up', () => {
    forAll([fc.nat(400), fc.nat(23), fc.nat(59)], (d, h, m) => {
        assert.equal(readDuration(`${d}d ${h}h ${m}m`), d * 86400 + h * 3600 + m * 60);
    });
});

test('any text gives whole seconds or a named problem', () => {
    const nearMiss = fc.string({ unit: fc.constantFrom(...'0129 .,:dhms-') });
    forAll([fc.oneof(fc.string({ unit: 'binary' }), nearMiss)], (text) => {
        const { value, error } = attempt(() => readDuration(text));
        assert.ok(error || (Number.isInteger(value) && value >= 0));
    });
});
