import { LANGUAGE_NAMES } from '../../core/accounts/preferences.js';
import { runAside } from '../aside/runAside.js';

// The detector's tables take tens of megabytes, which go back to the system with its process.
const run = runAside(new URL('./detector.js', import.meta.url), { idleMs: 60_000 });

// On a line of chat, a language that scores less than this, or leads by less, is often the wrong one.
// Few players write in a language that the app lacks, so that takes more.
const STRONG_SCORE = 0.7;
const strongLead = (language) => (language in LANGUAGE_NAMES ? 0.15 : 0.4);

/**
 * What the detector makes of a text: the languages that it may be in, among those that `work`,
 * `likeliest` first; a `rival` that does not work, if the evidence for it is strong; and whether
 * the detector `isSure` of its first choice.
 */
export async function detectLanguage(text, works) {
    const { scores, isSure } = await run('detect', text);
    const working = scores.filter(([code]) => works(code));
    const [first, score] = scores[0] ?? [];
    const lead = score - (working[0]?.[1] ?? 0);
    const isStrong = isSure || (score >= STRONG_SCORE && lead >= strongLead(first));
    return {
        likeliest: working.map(([code]) => code),
        rival: isStrong && !works(first) ? first : undefined,
        isSure,
    };
}
