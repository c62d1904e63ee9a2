import { HttpProblem } from '../http/HttpProblem.js';
import { EngineFault, Untranslatable } from './failures.js';

// The detector's codes that also stand for one of LibreTranslate's. It reads Indonesian as Malay.
const ALSO_KNOWN_AS = { no: 'nb', ms: 'id' };

async function call(address, init) {
    const response = await fetch(address, { ...init, redirect: 'error' });
    if (response.ok) return response.json();

    await response.body?.cancel();
    if (response.status === 429) throw new HttpProblem(429, 'serverBusy');
    throw new EngineFault(`LibreTranslate answered ${response.status}`);
}

export async function openLibreTranslate(opening) {
    const { translateUrl, translateKey } = opening.settings;
    const languages = await call(`${translateUrl}/languages`, { signal: opening.signal });
    const sources = new Set(languages.map(({ code }) => code.split('-')[0]));

    async function translate({ text, target, guess, signal }) {
        // LibreTranslate reads a language that it lacks as one that it has, and reports no error.
        const [guessed] = guess.likeliest;
        const isLacking = guessed && !sources.has(guessed) && !sources.has(ALSO_KNOWN_AS[guessed]);
        if (isLacking && guess.isSure) throw new Untranslatable(guessed);

        const { translatedText, detectedLanguage } = await call(`${translateUrl}/translate`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify({
                q: text,
                source: 'auto',
                target,
                format: 'text',
                api_key: translateKey,
            }),
            signal,
        });
        if (typeof translatedText !== 'string' || translatedText === '')
            throw new EngineFault('LibreTranslate answered without a translation');

        // With no idea of the language, it says English at no confidence.
        if (detectedLanguage?.confidence === 0) {
            if (isLacking) throw new Untranslatable(guessed);
            if (translatedText === text) throw new Untranslatable();
        }
        return { result: translatedText, source: detectedLanguage?.language ?? null };
    }

    return {
        targets: [...new Set(languages.flatMap(({ code, targets }) => targets ?? [code]))],
        translate,
    };
}
