// The last tags searched for, newest first, each `{kind, tag, name}`. As a draft, they go at sign-out.
import { keepDraft, useDrafts } from './drafts';

const DRAFT = 'recentTags';
const KEPT = 5;
const NONE = [];

const isAbout = (profile) => (recent) => recent.kind === profile.kind && recent.tag === profile.tag;

export const recentTags = ({ drafts } = useDrafts.getState()) => drafts[DRAFT] ?? NONE;
export const useRecentTags = () => useDrafts(recentTags);

export function rememberSearch({ kind, tag, name }) {
    const others = recentTags().filter((recent) => !isAbout({ kind, tag })(recent));
    keepDraft(DRAFT, [{ kind, tag, name }, ...others].slice(0, KEPT));
}

export function renameRecent(profile) {
    const known = recentTags().find(isAbout(profile));
    if (!known || known.name === profile.name) return;
    keepDraft(
        DRAFT,
        recentTags().map((recent) =>
            recent === known ? { ...known, name: profile.name } : recent,
        ),
    );
}

export function forgetSearches() {
    const before = recentTags();
    keepDraft(DRAFT, undefined);
    return () => keepDraft(DRAFT, before);
}
