// The life of a form that sends something to the library: fill in, agree, send and move on.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { RuleError } from '../../core/RuleError.js';
import { submissionCalls } from '../api/submissions';
import { SCREEN } from '../constants/screens';
import { newId } from '../lib/ids';
import { showToast } from '../store/toasts';
import { useLeaveGuard } from './useConfirm';
import { useSubmissionChange } from './useSubmissions';
import { useWords } from './useWords';

/** `toFields(form)` gives what the server takes of a `kind`, or throws a RuleError. */
export function useSending(kind, startingValues, toFields) {
    const { t } = useWords();
    const navigation = useNavigation();
    const [edits, setEdits] = useState({});
    // The same form sent again has the same id, so a retry after a lost answer makes no twin.
    const [sendId, setSendId] = useState(newId);
    const form = { agrees: false, isCredited: false, ...startingValues, ...edits };

    const sending = useSubmissionChange({
        async mutationFn() {
            const { agrees, isCredited } = form;
            const fields = toFields(form);
            if (!agrees) throw new RuleError('consentMissing', { field: 'agrees' });
            return submissionCalls.send(kind, { ...fields, agrees, isCredited, sendId });
        },
        onSuccess: () => showToast(t('submit.sent'), 'green'),
    });
    const { error, isPending, isSuccess } = sending;

    useLeaveGuard(Object.keys(edits).length > 0 && !isSuccess);
    useEffect(() => {
        if (isSuccess && navigation.isFocused()) navigation.replace(SCREEN.submissions);
    }, [navigation, isSuccess]);

    return {
        form,
        error,
        errorOf: (field) => (error?.details?.field === field ? error : undefined),
        isBusy: isPending || isSuccess,
        send: () => sending.mutate(),

        change(values) {
            if (isPending) return;
            setEdits((earlier) => ({ ...earlier, ...values }));
            setSendId(newId());
            sending.reset();
        },
    };
}
