// The frame of both profiles. A tag from an address is checked as a typed one is, before any request.
import { attempt } from '../../../core/RuleError.js';
import { readTag } from '../../../core/tags.js';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import Placeholder from '../ui/Placeholder';
import ScreenFrame from '../ui/ScreenFrame';
import LoadedProfile from './LoadedProfile';

export default function ProfileFrame({ kind, tag: given, children }) {
    const { t } = useWords();
    const { value: tag, error } = attempt(() => readTag(given));
    return (
        <ScreenFrame>
            {error ? (
                <Placeholder icon="search" title={describeError(error)} line={t('stats.tagHint')} />
            ) : (
                <LoadedProfile kind={kind} tag={tag}>
                    {children}
                </LoadedProfile>
            )}
        </ScreenFrame>
    );
}
