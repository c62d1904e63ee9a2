// What the library says about an army, as a player writes it and a curator edits it.
import { DIFFICULTIES, NOTES_LIMIT, PURPOSES } from '../../../core/armies/vocabulary.js';
import { TITLE_LIMIT } from '../../../core/library/vocabulary.js';
import { CATEGORY_LOOK } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';
import TextField from '../ui/TextField';

export default function ArmyWordsFields({ form, change, errorOf, notesHint }) {
    const { t } = useWords();
    return (
        <>
            <TextField
                label={t('armyBuilder.name')}
                error={errorOf?.('name')}
                maxLength={TITLE_LIMIT}
                value={form.name}
                onChangeText={(name) => change({ name })}
            />
            <ChoiceTiles
                label={t('armies.difficulty')}
                options={DIFFICULTIES.map((value) => ({
                    value,
                    title: t(`armies.difficulties.${value}`),
                }))}
                error={errorOf?.('difficulty')}
                value={form.difficulty}
                onChange={(difficulty) => change({ difficulty })}
            />
            <ChoiceTiles
                label={t('armies.purpose')}
                options={PURPOSES.map((value) => ({
                    value,
                    title: t(`layouts.categories.${value}`),
                    ...CATEGORY_LOOK[value],
                }))}
                value={form.purpose}
                onChange={(purpose) => change({ purpose })}
            />
            <TextField
                multiline
                label={t('armies.notes')}
                hint={notesHint ?? t('submit.notesLine')}
                maxLength={NOTES_LIMIT}
                value={form.notes}
                onChangeText={(notes) => change({ notes })}
            />
        </>
    );
}
