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
    const codeOf = (language) =>
        languages
            .map(({ code }) => code)
            .find((code) =>
                [language, ALSO_KNOWN_AS[language]].some((name) =>
                    [code, code.split('-')[0]].includes(name),
                ),
            );

    async function ask({ text, target, signal }, source) {
        const answer = await call(`${translateUrl}/translate`, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify({
                q: text,
                source,
                target,
                format: 'text',
                api_key: translateKey,
            }),
            signal,
        });
        if (typeof answer.translatedText !== 'string' || answer.translatedText === '')
            throw new EngineFault('LibreTranslate answered without a translation');
        return { result: answer.translatedText, detected: answer.detectedLanguage };
    }

    async function translateFrom(language, request) {
        const source = codeOf(language);
        return { result: (await ask(request, source)).result, source };
    }

    async function translate(request) {
        if (request.source) return translateFrom(request.source, request);
        // LibreTranslate reads a language that it lacks as one that it has, and reports no error.
        const { likeliest, rival, isSure } = request.guess;
        if (rival && isSure) throw new Untranslatable(rival);

        const { result, detected } = await ask(request, 'auto');
        if (detected?.confidence !== 0) return { result, source: detected?.language ?? null };

        // With no idea of the language, it says English at no confidence.
        if (rival) throw new Untranslatable(rival);
        const second = await translateFrom(likeliest[0] ?? detected.language, request);
        if (second.result === request.text) throw new Untranslatable();
        return second;
    }

    return {
        targets: [...new Set(languages.flatMap(({ code, targets }) => targets ?? [code]))],
        reads: (language) => Boolean(codeOf(language)),
        translate,
    };
}
