import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import { RuleError } from '../../core/RuleError.js';
import { MINUTE_MS } from '../../core/time.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { openApertium } from './apertium.js';
import { detectLanguage } from './detection.js';
import { EngineFault, Untranslatable } from './failures.js';
import { nameLanguage } from './languageNames.js';
import { openLibreTranslate } from './libreTranslate.js';

const AT_ONCE = 2;
export const WAITING_LIMIT = 30;

function refuseSource(language, locale) {
    if (!language) return new HttpProblem(422, 'translationSourceUnknown', { field: 'text' });
    return new HttpProblem(422, 'translationSourceUnsupported', {
        field: 'text',
        source: language,
        language: nameLanguage(language, locale),
    });
}

/**
 * Translates with LibreTranslate if its address is set, otherwise with Apertium. An engine is
 * `{targets, reads(language), translate({text, target, source or guess, signal})}`, and has no
 * targets if it is not installed. `patienceMs` covers a request's wait for its turn as well.
 */
export function createTranslator({ settings, log, patienceMs = 15_000 }) {
    const queue = new PQueue({ concurrency: AT_ONCE });
    const open = settings.translateUrl ? openLibreTranslate : openApertium;
    // Opened anew in the background, so that an added language needs no restart.
    const engines = new LRUCache({
        max: 1,
        ttl: 10 * MINUTE_MS,
        allowStale: true,
        fetchMethod: () => open({ settings, log, signal: AbortSignal.timeout(patienceMs) }),
    });
    const currentEngine = () => engines.fetch('engine');

    function explain(error, locale) {
        if (error instanceof RuleError) throw error;
        if (error instanceof Untranslatable) throw refuseSource(error.language, locale);
        // Any other error's message may quote the text.
        const reason =
            error instanceof EngineFault ? error.message : (error.cause?.code ?? error.name);
        log.warn({ reason }, 'translation failed');
        throw new HttpProblem(502, 'translationFailed');
    }

    async function translate({ text, target: asked, source: stated }) {
        const signal = AbortSignal.timeout(patienceMs);
        const engine = await currentEngine();
        if (engine.targets.length === 0) throw new HttpProblem(503, 'translationNotSetUp');

        const offered = (typed) =>
            engine.targets.find((code) => code.toLowerCase() === typed.trim().toLowerCase());
        const target = offered(asked);
        if (!target) throw new RuleError('translationTargetUnsupported', { field: 'target' });
        const source = stated && (offered(stated) ?? stated.trim().toLowerCase());
        if (source && !engine.reads(source))
            throw new RuleError('translationSourceInvalid', { field: 'source' });
        if (queue.size >= WAITING_LIMIT) throw new HttpProblem(429, 'serverBusy');

        return queue.add(
            async () => {
                const origin = source
                    ? { source }
                    : { guess: await detectLanguage(text, engine.reads) };
                return engine.translate({ text, target, signal, ...origin });
            },
            { signal },
        );
    }

    return {
        listTargets: () => currentEngine().then(({ targets }) => targets, explain),
        translate: (request) => translate(request).catch((error) => explain(error, request.locale)),
    };
}
