import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `text` when it appears. A browser's goes by `role="alert"`. */
export function useAnnounced(text) {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
}
