import { useQuery } from '@tanstack/react-query';

import { callServer } from '../api/callServer';

/** How many submissions wait for a curator, or undefined while that is unknown. */
export const useWaitingCount = () =>
    useQuery({
        queryKey: ['account', 'console', 'queue', 'count'],
        queryFn: () => callServer('GET', '/console/submissions/count'),
    }).data?.count;
