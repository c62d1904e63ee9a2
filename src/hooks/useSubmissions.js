// What a player has sent to the library. It belongs to the account, so it ends with the session.
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { submissionCalls } from '../api/submissions';
import { usePagedList } from './useLibrary';

const SUBMISSIONS = ['account', 'submissions'];

export const useSubmissions = () => usePagedList(SUBMISSIONS, submissionCalls.list);

/** A mutation that refreshes the list, also after a failure: its answer may only have been lost. */
export function useSubmissionChange(options) {
    const queryClient = useQueryClient();
    return useMutation({
        ...options,
        onSettled: () => void queryClient.invalidateQueries({ queryKey: SUBMISSIONS }),
    });
}

export const useWithdrawal = (id, options) =>
    useSubmissionChange({ ...options, mutationFn: () => submissionCalls.withdraw(id) });
