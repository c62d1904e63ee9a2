import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readChatText } from '../../core/translation/chatText.js';
import { translationCalls } from '../api/translation';
import { keepDraft, useDrafts } from '../store/drafts';

const DRAFT = 'translateTarget';

/**
 * The languages that the server can translate into, named in the player's `locale`. The `target` is
 * the last one chosen, else the app's language, as far as the server offers them.
 */
export function useTargetLanguage() {
    const locale = useTranslation().i18n.language;
    const chosen = useDrafts(({ drafts }) => drafts[DRAFT]);
    const query = useQuery({
        queryKey: ['translationLanguages', locale],
        queryFn: () => translationCalls.languages(locale),
    });

    const languages = query.data?.items ?? [];
    const offered = languages.map(({ code }) => code);
    return {
        query,
        languages,
        locale,
        target:
            [chosen, locale, 'en', ...offered].find((code) => offered.includes(code)) ??
            chosen ??
            locale,
        chooseTarget: (code) => keepDraft(DRAFT, code),
    };
}

/** Its answer is dropped with the screen, like the text. */
export const useChatTranslation = () =>
    useMutation({
        mutationFn: async ({ text, ...languages }) =>
            translationCalls.translate({ text: readChatText(text).text, ...languages }),
        gcTime: 0,
    });
