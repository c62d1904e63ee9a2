import { i18next } from './index';
import { makeTerms } from './terms';

/**
 * A rule's or the server's error in the player's language. Where its details hold a `termId`, their
 * `name` becomes that item's official term.
 */
export function describeError({ code, message, details = {} }) {
    const { t } = i18next;
    if (!code) return t('common.somethingWrong');

    const name = details.termId ? makeTerms(t).item(details.termId, details.name) : details.name;
    return t(`errors.${code}`, {
        replace: { ...details, name },
        count: details.count,
        defaultValue: message ?? t('common.somethingWrong'),
    });
}
