// The curators' queue, one submission at a time.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { ITEM_TYPE_OF_KIND } from '../../core/submissions/vocabulary.js';
import { serverAddress } from '../api/callServer';
import { submissionCalls } from '../api/submissions';
import { CONSOLE_QUERIES } from '../constants/console';
import { useSession } from '../store/session';
import { offerUndo, showFailure, showToast } from '../store/toasts';
import { useWords } from './useWords';

const QUEUE = [...CONSOLE_QUERIES, 'queue'];

export function useReviewQueue() {
    const { t } = useWords();
    const queryClient = useQueryClient();
    const query = useQuery({
        queryKey: QUEUE,
        queryFn: submissionCalls.readQueue,
        // On the return from the game, the submission on screen must be the one that was opened.
        refetchOnWindowFocus: ({ state }) => !state.data?.count,
        gcTime: 0,
    });
    const [shownId, setShownId] = useState();

    const entries = query.data?.items ?? [];
    const entry = entries.find(({ id }) => id === shownId) ?? entries[0];
    const showNext = () => setShownId(entries[entries.indexOf(entry) + 1]?.id);
    const refresh = () => queryClient.invalidateQueries({ queryKey: CONSOLE_QUERIES });

    function takeOut(id) {
        showNext();
        queryClient.setQueryData(
            QUEUE,
            (queue) =>
                queue && {
                    items: queue.items.filter((other) => other.id !== id),
                    count: queue.count - 1,
                },
        );
    }

    async function reopen(id) {
        await submissionCalls.decide(id, 'reopen').finally(refresh);
        setShownId(id);
    }

    const deciding = useMutation({
        mutationFn: ({ id, action, body }) => submissionCalls.decide(id, action, body),
        onSuccess({ id, kind, state }) {
            takeOut(id);
            if (state === 'declined') return offerUndo(t('queue.declined'), () => reopen(id));
            showToast(t('queue.published'), 'green');
            queryClient.invalidateQueries({ queryKey: [ITEM_TYPE_OF_KIND[kind]] });
        },
        onError: showFailure,
        // A refusal may mean that another curator was first.
        onSettled: () => void refresh(),
    });

    return {
        query,
        entry,
        count: query.data?.count,
        skip: entries.length > 1 ? showNext : undefined,
        /** The `{action, body}` of the decision that is under way. */
        pending: deciding.isPending ? deciding.variables : undefined,
        decide: (action, body) => deciding.mutate({ id: entry.id, action, body }),
    };
}

/** An Image's source for a waiting picture, which the server gives only to a curator's session. */
export function useWaitingPicture(path) {
    const token = useSession((session) => session.token);
    return useMemo(
        () => ({ uri: serverAddress(path), headers: { Authorization: `Bearer ${token}` } }),
        [path, token],
    );
}
