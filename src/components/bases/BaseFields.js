// The words that a player keeps with a link.
import { BASE_NOTE_LIMIT } from '../../../core/bases/ownBaseKind.js';
import { titleFor } from '../../../core/bases/titleFor.js';
import { TITLE_LIMIT } from '../../../core/library/vocabulary.js';
import { useWords } from '../../hooks/useWords';
import TextField from '../ui/TextField';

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
