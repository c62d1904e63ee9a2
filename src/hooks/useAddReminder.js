import { useMutation } from '@tanstack/react-query';

import { isScheduled } from '../../core/reminders/reminderRules.js';
import { addReminder } from '../actions/reminders';
import { showToast } from '../store/toasts';
import { useWords } from './useWords';

/** A mutation that saves the reminder which `make(input, now)` gives, and says how it was saved. */
export function useAddReminder(make) {
    const { t, format } = useWords();
    return useMutation({
        mutationFn: async (input) => addReminder(make(input, new Date())),
        onSuccess: (saved) =>
            isScheduled(saved)
                ? showToast(t('reminders.set', { time: format.dateTime(saved.fireAt) }), 'green')
                : showToast(t('reminders.alreadyPast'), 'amber'),
    });
}
