// What the Curator Console reads and changes. Its lists hold drafts, so they end with the session.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { curationCalls } from '../api/curation';
import { libraryCalls } from '../api/library';
import { usePagedList } from './useLibrary';

const CONSOLE = ['account', 'console'];

export const useConsoleShelf = (itemType, search) =>
    usePagedList([...CONSOLE, itemType, search], (cursor) =>
        libraryCalls.listAll(itemType, { ...search, cursor }),
    );

export const useAttentionList = (reason) =>
    usePagedList([...CONSOLE, 'attention', reason], (cursor) =>
        curationCalls.listAttention({ reason, cursor }),
    );

export const useAttentionCounts = () =>
    useQuery({ queryKey: [...CONSOLE, 'attentionCounts'], queryFn: curationCalls.countAttention });

/** A mutation of a shelf. A failure refreshes the lists too, since it may mean that they are old. */
export function useShelfChange(itemType, options) {
    const queryClient = useQueryClient();
    return useMutation({
        ...options,
        onSettled() {
            queryClient.invalidateQueries({ queryKey: [itemType] });
            queryClient.invalidateQueries({ queryKey: CONSOLE });
        },
    });
}
