import { useQuery } from '@tanstack/react-query';

import { submissionCalls } from '../api/submissions';
import { CONSOLE_QUERIES } from '../constants/console';

/** How many submissions wait for a curator, or undefined while that is unknown. */
export const useWaitingCount = () =>
    useQuery({
        queryKey: [...CONSOLE_QUERIES, 'waitingCount'],
        queryFn: submissionCalls.countWaiting,
    }).data?.count;
