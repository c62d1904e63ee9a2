// The server's download of publishers' pictures, which goes on when the screen is left.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { pictureDownloadCalls } from '../api/pictureDownloads';
import { CONSOLE_QUERIES } from '../constants/console';

// Under the console's key, so that an import refreshes it and signing out drops it.
const KEY = [...CONSOLE_QUERIES, 'pictures'];
const POLL_MS = 1000;

export function usePictureDownloads() {
    const queryClient = useQueryClient();
    const query = useQuery({
        queryKey: KEY,
        queryFn: pictureDownloadCalls.read,
        refetchInterval: ({ state }) => state.data?.isRunning && POLL_MS,
    });
    const { isRunning, saved, publishers } = query.data ?? {};

    const toggle = useMutation({
        mutationFn: () =>
            isRunning
                ? pictureDownloadCalls.stop()
                : pictureDownloadCalls.start(publishers.map(({ host }) => host)),
        async onSuccess(progress) {
            // A poll that set out earlier would bring back the state before.
            await queryClient.cancelQueries({ queryKey: KEY });
            queryClient.setQueryData(KEY, progress);
        },
        // The server may have acted, and only its answer have been lost.
        onError: () => query.refetch(),
    });

    const hasBroughtPictures = !isRunning && saved > 0;
    useEffect(() => {
        if (hasBroughtPictures) queryClient.invalidateQueries({ queryKey: ['layout'] });
    }, [hasBroughtPictures, queryClient]);

    return { query, toggle };
}
