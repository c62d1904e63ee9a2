import { useQuery } from '@tanstack/react-query';

import { submissionCalls } from '../api/submissions';

/** How many submissions wait for a curator, or undefined while that is unknown. */
export const useWaitingCount = () =>
    useQuery({
        queryKey: ['account', 'console', 'waitingCount'],
        queryFn: submissionCalls.countWaiting,
    }).data?.count;
