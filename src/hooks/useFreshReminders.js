import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { syncReminders } from '../actions/reminders';
import { showFailure } from '../store/toasts';

/**
 * Syncs the reminders and checks their wars when a screen opens, and again when the `war` that it
 * shows turns out to have changed. Offline, the device's own serve.
 */
export function useFreshReminders(war) {
    const isFocused = useIsFocused();
    const ends = JSON.stringify([war?.endTime, war?.state, war?.remainingRounds]);
    useEffect(() => {
        if (isFocused) syncReminders().catch((error) => error.isRetryable || showFailure(error));
    }, [isFocused, ends]);
}
