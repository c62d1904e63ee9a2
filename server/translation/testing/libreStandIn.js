// LibreTranslate's documented API on loopback. It knows a few phrases and repeats any other text.
import Fastify from 'fastify';

const NAMES = { en: 'English', es: 'Spanish', de: 'German', 'zh-Hans': 'Chinese' };
const PHRASES = [
    { en: 'Good luck in the war', es: 'Buena suerte en la guerra', de: 'Viel Glück im Krieg' },
];

function translate({ q, target }) {
    for (const phrase of PHRASES) {
        const language = Object.keys(phrase).find((code) => phrase[code] === q);
        if (language)
            return {
                translatedText: phrase[target],
                detectedLanguage: { language, confidence: 90 },
            };
    }
    return { translatedText: q, detectedLanguage: { language: 'en', confidence: 0 } };
}

/** `requests` holds the bodies sent to /translate. Set `answer(body, reply)` to answer otherwise. */
export async function startLibreStandIn(t) {
    const app = Fastify({ forceCloseConnections: true });
    const standIn = { requests: [], answer: null };

    app.get('/languages', async () =>
        Object.entries(NAMES).map(([code, name]) => ({ code, name, targets: Object.keys(NAMES) })),
    );
    app.post('/translate', async ({ body }, reply) => {
        standIn.requests.push(body);
        return (standIn.answer ?? translate)(body, reply);
    });

    t.after(() => app.close());
    const address = await app.listen({ host: '127.0.0.1', port: 0 });
    return Object.assign(standIn, { env: { TRANSLATE_URL: address } });
}
