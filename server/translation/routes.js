import { LANGUAGE_NAMES } from '../../core/accounts/preferences.js';
import { CHAT_SIZE_LIMIT, readChatText } from '../../core/translation/chatText.js';
import { FLAG, TEXT, maybe, pageOf, shape } from '../http/answers.js';
import { object, oneOf, text } from '../http/schemas.js';
import { describeLanguages } from './languageNames.js';
import { createTranslator } from './translator.js';

const TRANSLATIONS_A_MINUTE = 120;

const locale = oneOf(Object.keys(LANGUAGE_NAMES), {
    default: 'en',
    description: 'The language in which languages are named.',
});

const schemas = {
    languages: {
        summary: 'Lists the target languages that work; none if translation is not set up',
        access: 'anonymous',
        querystring: object({ locale }),
        response: { 200: pageOf(shape({ code: TEXT, name: TEXT, ownName: TEXT })) },
    },
    translate: {
        summary: 'Translates the first 1,000 characters',
        access: 'anonymous',
        body: object(
            {
                text: text(CHAT_SIZE_LIMIT),
                target: text(16),
                source: text(16, { description: 'Detected if left out.' }),
                locale,
            },
            ['text', 'target'],
        ),
        response: { 200: shape({ result: TEXT, source: maybe(TEXT), isCut: FLAG }) },
    },
};

export default async function translationRoutes(app) {
    const translator = createTranslator({ settings: app.settings, log: app.log });
    const rateLimit = { max: Math.min(TRANSLATIONS_A_MINUTE, app.settings.rateLimit) };

    app.get('/translate/languages', { schema: schemas.languages }, async ({ query }) => ({
        items: describeLanguages(await translator.listTargets(), query.locale),
        next: null,
    }));

    app.post(
        '/translate',
        { schema: schemas.translate, config: { rateLimit } },
        async ({ body }) => {
            const { text: kept, isCut } = readChatText(body.text);
            return { ...(await translator.translate({ ...body, text: kept })), isCut };
        },
    );
}
