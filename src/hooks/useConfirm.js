import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { askBeforeUnload, askToConfirm } from '../lib/dialogs';
import { useWords } from './useWords';

/** Gives `ask({title, message, yes})`, which resolves to the player's answer. */
export function useConfirm() {
    const { t } = useWords();
    return (question) => askToConfirm({ no: t('common.cancel'), ...question });
}

/** Asks before leaving a screen that holds unsaved input. */
export function useLeaveGuard(hasUnsaved) {
    const { t } = useWords();
    const navigation = useNavigation();
    const ask = useConfirm();
    useEffect(() => (hasUnsaved ? askBeforeUnload() : undefined), [hasUnsaved]);
    usePreventRemove(hasUnsaved, async ({ data }) => {
        const question = { title: t('common.discardTitle'), yes: t('common.discard') };
        if (await ask(question)) navigation.dispatch(data.action);
    });
}
