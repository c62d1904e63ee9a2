// Players, clans and follows as the screens read them.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { TAG_KINDS } from '../../core/stats/follows.js';
import { LONGEST_HISTORY_DAYS } from '../../core/stats/history.js';
import { readTag } from '../../core/tags.js';
import { MINUTE_MS } from '../../core/time.js';
import { KEPT_FOR_OFFLINE } from '../api/queryClient';
import { statsCalls } from '../api/stats';
import { useProfile } from '../store/session';

const FOLLOWS_KEY = ['account', 'follows'];
const profileKey = (kind, tag) => ['stats', kind, tag];

export const useGameProfile = (kind, tag) =>
    useQuery({
        queryKey: profileKey(kind, tag),
        queryFn: () => statsCalls.profile(kind, tag),
        // Long enough that a profile just found by search is not asked for twice.
        staleTime: MINUTE_MS / 12,
        ...KEPT_FOR_OFFLINE,
    });

/** The longest history, from which the screen cuts the shorter ones without waiting. */
export const useSnapshots = (kind, tag) =>
    useQuery({
        queryKey: [...profileKey(kind, tag), 'snapshots'],
        queryFn: () =>
            statsCalls.snapshots({ tag, kind, days: LONGEST_HISTORY_DAYS, members: false }),
        ...KEPT_FOR_OFFLINE,
    });

/** Looks typed text up as a player and as a clan. Its data is `{found, failure}`. */
export function useTagSearch() {
    const queryClient = useQueryClient();

    async function search(typed) {
        const tag = readTag(typed);
        const answers = await Promise.allSettled(
            TAG_KINDS.map((kind) => statsCalls.profile(kind, tag)),
        );
        const found = answers.flatMap(({ value }) => value ?? []);
        const errors = answers.flatMap(({ reason }) => reason ?? []);
        const failure = errors.find((error) => !error.isMissing);
        if (found.length === 0) throw failure ?? errors[0];

        for (const profile of found)
            queryClient.setQueryData(profileKey(profile.kind, tag), profile);
        return { found, failure };
    }
    return useMutation({ mutationFn: search });
}

export const useFollows = () =>
    useQuery({
        queryKey: FOLLOWS_KEY,
        queryFn: statsCalls.follows,
        enabled: useProfile() !== null,
    });

export function useFollowing({ kind, tag }) {
    const queryClient = useQueryClient();
    const follow = useFollows().data?.items.find((item) => item.kind === kind && item.tag === tag);
    const toggle = useMutation({
        mutationFn: () =>
            follow ? statsCalls.unfollow(follow.id) : statsCalls.follow({ tag, kind }),
        onSuccess() {
            queryClient.invalidateQueries({ queryKey: profileKey(kind, tag) });
            return queryClient.invalidateQueries({ queryKey: FOLLOWS_KEY });
        },
    });
    return { isFollowed: Boolean(follow), toggle };
}
