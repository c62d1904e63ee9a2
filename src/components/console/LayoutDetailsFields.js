// What a layout may have besides its link, picture and category.
import { CREDIT_LIMIT, NOTE_LIMIT, TITLE_LIMIT, TRAITS } from '../../../core/library/vocabulary.js';
import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';
import TextField from '../ui/TextField';

/** `form` is `{title, traits, note, credit}`, and `change` takes a part of it. */
export default function LayoutDetailsFields({ form, change, suggestedTitle }) {
    const { t } = useWords();
    return (
        <>
            <TextField
                label={t('layoutEditor.title')}
                hint={form.title === '' && t('layoutEditor.titleHint')}
                placeholder={suggestedTitle}
                maxLength={TITLE_LIMIT}
                value={form.title}
                onChangeText={(title) => change({ title })}
            />
            <ChoiceTiles
                multiple
                label={t('layoutEditor.traits')}
                options={TRAITS.map((value) => ({ value, title: t(`layouts.traits.${value}`) }))}
                value={form.traits}
                onChange={(traits) => change({ traits })}
            />
            <TextField
                multiline
                label={t('layoutEditor.note')}
                hint={t('layoutEditor.noteHint')}
                maxLength={NOTE_LIMIT}
                value={form.note}
                onChangeText={(note) => change({ note })}
            />
            <TextField
                label={t('layouts.credit')}
                maxLength={CREDIT_LIMIT}
                value={form.credit}
                onChangeText={(credit) => change({ credit })}
            />
        </>
    );
}
