import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { attempt } from '../../core/RuleError.js';
import { readTag } from '../../core/tags.js';
import { MINUTE_MS } from '../../core/time.js';
import { fetchClanLeague } from '../api/leagues';
import { KEPT_FOR_OFFLINE } from '../api/queryClient';
import { keepDraft, useDrafts } from '../store/drafts';
import { useActiveVillage } from './useVillages';

const LAST_CLAN = 'medalsClan';
const REFRESH_MS = 2 * MINUTE_MS;

/**
 * `[clanTag, pick]`: the clan that the player picked or was led to, else their village's, else the
 * last one read. The first release kept that one in the calculator's draft.
 */
export function useWeekClan() {
    const village = useActiveVillage();
    const ledTo = useRoute().params?.clan;
    const lastTag = useDrafts(({ drafts }) => drafts[LAST_CLAN] ?? drafts.medals?.clanTag);
    const [picked, setPicked] = useState(() => ({
        tag: attempt(() => readTag(ledTo)).value,
        villageId: village?.id,
    }));
    const pickedTag = picked.villageId === village?.id ? picked.tag : undefined;
    return [
        pickedTag ?? village?.clanTag ?? lastTag ?? null,
        (tag) => setPicked({ tag, villageId: village?.id }),
    ];
}

/** The query for a clan's league, with the `progress` of a reading that takes a while. */
export function useClanLeague(clanTag) {
    const [progress, setProgress] = useState(null);
    const query = useQuery({
        queryKey: ['leagueWeek', clanTag],
        queryFn: ({ signal }) =>
            fetchClanLeague(clanTag, {
                signal,
                onProgress: (wars) => setProgress({ ...wars, clanTag }),
            }).finally(() => setProgress(null)),
        enabled: clanTag !== null,
        refetchInterval: REFRESH_MS,
        ...KEPT_FOR_OFFLINE,
    });

    const isRead = Boolean(query.data);
    useEffect(() => {
        if (isRead) keepDraft(LAST_CLAN, clanTag);
    }, [isRead, clanTag]);

    return { query, progress: progress?.clanTag === clanTag ? progress : null };
}
