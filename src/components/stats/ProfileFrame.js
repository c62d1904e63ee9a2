// The frame of both profiles. A tag from an address is checked as a typed one is, before any request.
import { attempt } from '../../../core/RuleError.js';
import { readTag } from '../../../core/tags.js';
import ScreenFrame from '../ui/ScreenFrame';
import LoadedProfile from './LoadedProfile';
import TagProblem from './TagProblem';

export default function ProfileFrame({ kind, tag: given, children }) {
    const { value: tag, error } = attempt(() => readTag(given));
    return (
        <ScreenFrame>
            {error ? (
                <TagProblem error={error} />
            ) : (
                <LoadedProfile kind={kind} tag={tag}>
                    {children}
                </LoadedProfile>
            )}
        </ScreenFrame>
    );
}
