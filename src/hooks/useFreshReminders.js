import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { syncReminders } from '../actions/reminders';
import { showFailure } from '../store/toasts';

/** Syncs the reminders and checks their wars when a screen opens. Offline, the device's own serve. */
export const useFreshReminders = () =>
    useFocusEffect(
        useCallback(() => {
            syncReminders().catch((error) => error.isPassing || showFailure(error));
        }, []),
    );
