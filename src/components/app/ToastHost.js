// Announces each toast, shows it above the tab bar and the keyboard, and ends it.
import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { hideToast, useToast } from '../../store/toasts';
import ToastLayer from './ToastLayer';

const SHOWN_MS = 5000;
const SHOWN_WITH_UNDO_MS = 8000;

/** Only time in view counts: a message can come up just as another app covers this one. */
function hideOnceSeen(shownMs) {
    let timer;
    function restart(state) {
        clearTimeout(timer);
        if (state !== 'background') timer = setTimeout(hideToast, shownMs);
    }
    restart(AppState.currentState);
    const watching = AppState.addEventListener('change', restart);
    return () => {
        clearTimeout(timer);
        watching.remove();
    };
}

export default function ToastHost() {
    const toast = useToast((state) => state.toast);

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility(toast.text);
        return hideOnceSeen(toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    }, [toast]);

    return <ToastLayer />;
}
