// The words that a player keeps with a link.
import { BASE_NOTE_LIMIT } from '../../../core/bases/ownBaseKind.js';
import { suggestTitle } from '../../../core/curation/suggestTitle.js';
import { TITLE_LIMIT } from '../../../core/library/vocabulary.js';
import { readLayoutLink } from '../../../core/links/layoutLink.js';
import { useWords } from '../../hooks/useWords';
import TextField from '../ui/TextField';

/** A base with no title gets a made-up one, since a hall alone does not tell two apart. */
export const titleFor = ({ title, gameLink }) =>
    title?.trim() || suggestTitle(readLayoutLink(gameLink).id);

export default function BaseFields({ form, change }) {
    const { t } = useWords();
    return (
        <>
            <TextField
                label={t('bases.title')}
                placeholder={form.gameLink && titleFor({ gameLink: form.gameLink })}
                maxLength={TITLE_LIMIT}
                value={form.title}
                onChangeText={(title) => change({ title })}
            />
            <TextField
                multiline
                label={t('bases.note')}
                hint={t('bases.noteLine')}
                maxLength={BASE_NOTE_LIMIT}
                value={form.note}
                onChangeText={(note) => change({ note })}
            />
        </>
    );
}
