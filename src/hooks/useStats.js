// Players, clans and follows as the screens read them.
import { useMutation, useQuery } from '@tanstack/react-query';

import { TAG_KINDS } from '../../core/stats/follows.js';
import { LONGEST_HISTORY_DAYS } from '../../core/stats/history.js';
import { readTag } from '../../core/tags.js';
import { MINUTE_MS } from '../../core/time.js';
import { KEPT_FOR_OFFLINE, keepAnswer, queryClient } from '../api/queryClient';
import { statsCalls } from '../api/stats';
import { recentTags, rememberSearch, renameRecent } from '../store/recentTags';
import { useProfile } from '../store/session';

const FOLLOWS_KEY = ['account', 'follows'];
const profileKey = (kind, tag) => ['stats', kind, tag];

/** Looks a profile up, and passes its name on to the lists that show it. */
async function lookUp(kind, tag) {
    const profile = await statsCalls.profile(kind, tag);
    renameRecent(profile);
    const renamed = (follow) =>
        follow.kind === kind && follow.tag === tag ? { ...follow, name: profile.name } : follow;
    queryClient.setQueryData(
        FOLLOWS_KEY,
        (list) => list && { ...list, items: list.items.map(renamed) },
    );
    return profile;
}

export const useGameProfile = (kind, tag) =>
    useQuery({
        queryKey: profileKey(kind, tag),
        queryFn: () => lookUp(kind, tag),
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
    async function search(typed) {
        const tag = readTag(typed);
        const answers = await Promise.allSettled(TAG_KINDS.map((kind) => lookUp(kind, tag)));
        const found = answers.flatMap(({ value }) => value ?? []);
        const errors = answers.flatMap(({ reason }) => reason ?? []);
        const failure = errors.find((error) => !error.isMissing);
        if (found.length === 0) {
            // Its page shows what was seen of it, with that answer's age.
            const seen = failure ? recentTags().filter((recent) => recent.tag === tag) : [];
            if (seen.length === 0) throw failure ?? errors[0];
            return { found: seen };
        }

        for (const profile of found) {
            keepAnswer(profileKey(profile.kind, tag), profile);
            rememberSearch(profile);
        }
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
