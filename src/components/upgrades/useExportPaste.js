import { useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';

const NOTHING = { text: '' };

/**
 * Gives `take(text)`, which hands a pasted export to `keep(text, {evenIfOlder})` and asks before an
 * older one replaces a newer, and the last text that was `refused`, with its error.
 */
export function useExportPaste(keep) {
    const { t, format } = useWords();
    const ask = useConfirm();
    const [refused, setRefused] = useState(NOTHING);

    async function take(text, evenIfOlder = false) {
        const { error } = text === '' ? {} : attempt(() => keep(text, { evenIfOlder }));
        if (error?.code !== 'exportOlder') return setRefused(error ? { text, error } : NOTHING);

        setRefused(NOTHING);
        const isWanted = await ask({
            title: t('upgrades.export.olderTitle'),
            message: t('upgrades.export.older', {
                pasted: format.dateTime(error.details.takenAt),
                kept: format.dateTime(error.details.keptAt),
            }),
            yes: t('upgrades.export.useOlder'),
        });
        if (isWanted) await take(text, true);
    }
    return { take, refused };
}
