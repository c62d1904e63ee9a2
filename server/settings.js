import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

export const USUAL_RATE_LIMIT = 3000;

function wholeNumber(env, name, fallback, highest) {
    const text = env[name]?.trim();
    if (!text) return fallback;
    if (!/^\d+$/.test(text) || Number(text) > highest) {
        throw new Error(`${name} must be a whole number from 0 to ${highest}, not "${text}".`);
    }
    return Number(text);
}

function webAddress(env, name, fallback) {
    const text = env[name]?.trim() || fallback;
    if (text && !(/^https?:\/\//i.test(text) && URL.canParse(text))) {
        throw new Error(`${name} must be an http or https address.`);
    }
    return text?.replace(/\/+$/, '');
}

function postgresAddress(text = '') {
    if (text.trim() && !/^postgres(ql)?:\/\//.test(text.trim())) {
        throw new Error('DATABASE_URL must start with postgres://. For SQLite, leave it unset.');
    }
    return text.trim() || undefined;
}

/** `true` trusts the one proxy in front; a number, that many; anything else lists addresses. */
function trustedProxies(text = '') {
    const value = text.trim().toLowerCase();
    if (['', 'false', '0'].includes(value)) return false;
    const hops = value === 'true' ? 1 : Number(value);
    return Number.isInteger(hops) ? (_address, hop) => hop < hops : value;
}

function iosAppId(text = '') {
    if (text.trim() && !/^[A-Z\d]{10}\.[\w.-]+$/.test(text.trim())) {
        throw new Error(
            'IOS_APP_ID must be the team id, a dot and the bundle id, as in ABCDE12345.app.clashcompanion.',
        );
    }
    return text.trim() || undefined;
}

/** Tools print a fingerprint with or without colons, and Android wants them. */
function certificateFingerprints(text = '') {
    const listed =
        text
            .toUpperCase()
            .replaceAll(':', '')
            .match(/[^\s,]+/g) ?? [];
    if (!listed.every((digits) => /^[\dA-F]{64}$/.test(digits))) {
        throw new Error('ANDROID_CERT_SHA256 must list SHA-256 fingerprints, with commas between.');
    }
    return listed.map((digits) => digits.match(/../g).join(':'));
}

export function readSettings(env = process.env) {
    return {
        port: wholeNumber(env, 'PORT', 3000, 65535),
        host: env.HOST?.trim() || '127.0.0.1',
        dataDir: resolve(env.DATA_DIR || join(homedir(), '.clash-companion')),
        databaseUrl: postgresAddress(env.DATABASE_URL),
        gameApiUrl: webAddress(env, 'GAME_API_URL', 'https://api.clashofclans.com/v1'),
        // A key is long enough to be pasted with line breaks.
        gameApiKey: env.GAME_API_KEY?.replace(/\s/g, '') || undefined,
        translateUrl: webAddress(env, 'TRANSLATE_URL'),
        translateKey: env.TRANSLATE_KEY?.trim() || undefined,
        publicUrl: webAddress(env, 'PUBLIC_URL'),
        operatorContact: env.OPERATOR_CONTACT?.trim() || undefined,
        iosAppId: iosAppId(env.IOS_APP_ID),
        androidPackage: env.ANDROID_PACKAGE?.trim() || 'app.clashcompanion',
        androidCertificates: certificateFingerprints(env.ANDROID_CERT_SHA256),
        trustProxy: trustedProxies(env.TRUST_PROXY),
        rateLimit: wholeNumber(env, 'RATE_LIMIT', USUAL_RATE_LIMIT, 1_000_000_000),
    };
}
