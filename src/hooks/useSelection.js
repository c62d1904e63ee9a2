// The ticks on a paged list. Select all ticks everything that matches, loaded or not.
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { showFailure } from '../store/toasts';

const NONE = { ticked: new Set(), coversUnloaded: false };

/** `key` is the list's query key: under another, nothing is ticked. */
export function useSelection(key, { items, query }, fetchAllIds) {
    const scope = JSON.stringify(key);
    const [state, setState] = useState({ ...NONE, scope });
    if (state.scope !== scope) setState({ ...NONE, scope });
    const { ticked, coversUnloaded } = state.scope === scope ? state : NONE;

    const all = useQuery({
        queryKey: [...key, 'ids'],
        queryFn: fetchAllIds,
        enabled: coversUnloaded,
        gcTime: 0,
    });
    // An item that has left the list must not be changed unseen.
    const listedIds = useMemo(
        () => (coversUnloaded && all.data) || items.map(({ id }) => id),
        [coversUnloaded, all.data, items],
    );
    const ids = useMemo(() => listedIds.filter((id) => ticked.has(id)), [listedIds, ticked]);

    const toggle = useCallback(
        (id) =>
            setState((earlier) => {
                const next = new Set(earlier.ticked);
                if (!next.delete(id)) next.add(id);
                return { ...earlier, ticked: next };
            }),
        [],
    );

    async function selectAll() {
        const { data, error } = await all.refetch();
        if (error) return showFailure(error);
        setState((earlier) =>
            earlier.scope === scope
                ? { scope, ticked: new Set(data), coversUnloaded: true }
                : earlier,
        );
    }

    return {
        ids,
        has: (id) => ticked.has(id),
        isAll: ids.length === listedIds.length && (coversUnloaded || !query.hasNextPage),
        isSelectingAll: all.isFetching,
        toggle,
        selectAll,
        clear: () => setState({ ...NONE, scope }),
    };
}
