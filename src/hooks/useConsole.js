// What the Curator Console reads and changes.
import { useMutation, useQuery } from '@tanstack/react-query';

import { changeStates, markChecked, readAllIds, refreshShelf } from '../actions/curation';
import { curationCalls } from '../api/curation';
import { libraryCalls } from '../api/library';
import { CONSOLE_QUERIES } from '../constants/console';
import { pickPicture } from '../lib/pickers';
import { offerUndo, showFailure, showToast } from '../store/toasts';
import { usePagedList } from './useLibrary';
import { useSelection } from './useSelection';
import { useWords } from './useWords';

/** A paged list with a `selection`. Both calls take the list's query and a cursor. */
function useSelectableList(name, query, fetchItems, fetchIds) {
    const key = [...CONSOLE_QUERIES, name, query];
    const list = usePagedList(key, (cursor) => fetchItems({ ...query, cursor }));
    const selection = useSelection(key, list, () =>
        readAllIds((cursor) => fetchIds({ ...query, cursor })),
    );
    return { list, selection };
}

export const useConsoleShelf = (itemType, search) =>
    useSelectableList(
        itemType,
        search,
        (query) => libraryCalls.listAll(itemType, query),
        (query) => curationCalls.listIds(itemType, query),
    );

export const useAttentionList = (reason) =>
    useSelectableList(
        'attention',
        { reason },
        curationCalls.listAttention,
        curationCalls.listAttentionIds,
    );

export const useAttentionCounts = () =>
    useQuery({
        queryKey: [...CONSOLE_QUERIES, 'attentionCounts'],
        queryFn: curationCalls.countAttention,
    });

export const useCoverage = () =>
    useQuery({ queryKey: [...CONSOLE_QUERIES, 'coverage'], queryFn: curationCalls.readCoverage });

/** A mutation of a shelf. A failure refreshes the lists too, since it may mean that they are old. */
export const useShelfChange = (itemType, options) =>
    useMutation({ ...options, onSettled: () => refreshShelf(itemType) });

/** `mutate({ids, state, version?})` publishes or retires items, and offers Undo. */
export function useStateChange(itemType) {
    const { t } = useWords();
    return useShelfChange(itemType, {
        mutationFn: (change) => changeStates(itemType, change),
        onSuccess({ refused, undo }, { ids, state }) {
            const count = ids.length - refused;
            const unfit = refused > 0 ? t('selection.unfit', { count: refused }) : '';
            if (count === 0) return showToast(unfit, 'red');
            const done =
                ids.length === 1
                    ? t(`console.saved.${state}`)
                    : t(`selection.done.${state}`, { count });
            offerUndo(`${done} ${unfit}`.trim(), undo);
        },
        onError: showFailure,
    });
}

export function useLinkCheck(id) {
    const { t } = useWords();
    return useShelfChange('layout', {
        mutationFn: () => markChecked(id),
        onSuccess: ({ undo }) => offerUndo(t('attention.checkedDone'), undo),
        onError: showFailure,
    });
}

/** `pick()` uploads a picture that the curator chooses, and hands its address to `onUploaded`. */
export function usePictureUpload(onUploaded) {
    const { mutate, isPending, error } = useMutation({
        mutationFn: curationCalls.uploadPicture,
        onSuccess: ({ imageUrl }) => onUploaded(imageUrl),
    });
    const pick = () => pickPicture().then((file) => file && mutate(file), showFailure);
    return { pick, isPending, error };
}
