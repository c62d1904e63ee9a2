import { useMutation } from '@tanstack/react-query';

import { isScheduled } from '../../core/reminders/reminderRules.js';
import { addReminders, cancelReminders } from '../actions/reminders';
import { showToast } from '../store/toasts';
import { useWords } from './useWords';

const isUnsent = ({ isInAccount, isSynced }) => isInAccount && !isSynced;

/** A mutation that saves the reminders which `make(input, now)` gives, and says how it went. */
export function useAddReminders(make) {
    const { t, format } = useWords();
    return useMutation({
        mutationFn: async (input) => addReminders(make(input, new Date())),
        onSuccess(saved) {
            if (saved.length === 0) return;
            const [first] = saved;
            if (!isScheduled(first)) showToast(t('reminders.alreadyPast'), 'amber');
            else if (saved.some(isUnsent)) showToast(t('reminders.unsent'), 'amber');
            else showToast(t('reminders.set', { time: format.dateTime(first.fireAt) }), 'green');
        },
    });
}

export function useCancelReminders() {
    const { t } = useWords();
    return useMutation({
        mutationFn: cancelReminders,
        onSuccess(cancelled) {
            if (cancelled.some(isUnsent)) showToast(t('reminders.unsent'), 'amber');
        },
    });
}
