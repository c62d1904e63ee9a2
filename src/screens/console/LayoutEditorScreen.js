// Paste, pick a screenshot, choose a category, Publish. Everything below the category is optional.
import { useMutation } from '@tanstack/react-query';

import { RuleError, attempt } from '../../../core/RuleError.js';
import { suggestTitle } from '../../../core/curation/suggestTitle.js';
import { placeLayout } from '../../../core/library/placeLayout.js';
import { CREDIT_LIMIT, TITLE_LIMIT, TRAITS } from '../../../core/library/vocabulary.js';
import { curationCalls } from '../../api/curation';
import CategoryTiles from '../../components/console/CategoryTiles';
import EditorActions from '../../components/console/EditorActions';
import LinkFacts from '../../components/console/LinkFacts';
import ScreenshotField from '../../components/console/ScreenshotField';
import ActionButton from '../../components/ui/ActionButton';
import ChoiceTiles from '../../components/ui/ChoiceTiles';
import Panel from '../../components/ui/Panel';
import PasteField from '../../components/ui/PasteField';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import TextField from '../../components/ui/TextField';
import { SCREEN } from '../../constants/screens';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { pickPicture } from '../../lib/pickers';
import { showFailure } from '../../store/toasts';

const toForm = (layout) => ({
    gameLink: layout?.gameLink ?? '',
    imageUrl: layout?.imageUrl ?? layout?.pictureSource ?? null,
    category: layout?.category ?? null,
    title: layout?.title ?? '',
    traits: layout?.traits ?? [],
    credit: layout?.credit ?? '',
});

function toFields(form, tables) {
    const { gameLink, linkId } = placeLayout(form, tables);
    if (!form.category) throw new RuleError('categoryMissing', { field: 'category' });
    return { ...form, gameLink, title: form.title.trim() || suggestTitle(linkId) };
}

export default function LayoutEditorScreen({ navigation }) {
    const { t } = useWords();
    const tables = useTables();
    const editor = useItemEditor('layout', { toForm, toFields: (form) => toFields(form, tables) });
    const { form, change, errorOf } = editor;

    const uploading = useMutation({
        mutationFn: curationCalls.uploadPicture,
        onSuccess: ({ imageUrl }) => change({ imageUrl }),
    });
    const pickScreenshot = () =>
        pickPicture().then((file) => file && uploading.mutate(file), showFailure);

    if (!editor.isReady) {
        return (
            <ScreenFrame>
                <QueryPlaceholder query={editor.query} />
            </ScreenFrame>
        );
    }

    const link = form.gameLink.trim() ? attempt(() => placeLayout(form, tables)) : {};
    const holder = editor.error?.code === 'layoutDuplicate' && editor.error.details;
    const openHolder = () => navigation.push(SCREEN.layoutEditor, { id: holder.id });

    return (
        <ScreenFrame footer={<EditorActions editor={editor} disabled={uploading.isPending} />}>
            <Panel>
                <PasteField
                    label={t('layoutEditor.link')}
                    hint={!link.value && t('layoutEditor.linkHint')}
                    error={link.error ?? errorOf('gameLink')}
                    value={form.gameLink}
                    onChangeText={(gameLink) => change({ gameLink })}
                />
                {link.value && <LinkFacts place={link.value} />}
                {holder && (
                    <ActionButton
                        compact
                        kind="secondary"
                        title={t('console.editNamed', { name: holder.title })}
                        onPress={openHolder}
                    />
                )}
                <ScreenshotField
                    address={form.imageUrl}
                    busy={uploading.isPending}
                    error={uploading.error ?? errorOf('imageUrl')}
                    onPick={pickScreenshot}
                    onRemove={() => change({ imageUrl: null })}
                />
                <CategoryTiles
                    label={t('layouts.category')}
                    error={errorOf('category')}
                    value={form.category}
                    onChange={(category) => change({ category })}
                />
            </Panel>
            <Panel title={t('layoutEditor.optional')}>
                <TextField
                    label={t('layoutEditor.title')}
                    hint={form.title === '' && t('layoutEditor.titleHint')}
                    placeholder={link.value && suggestTitle(link.value.linkId)}
                    maxLength={TITLE_LIMIT}
                    value={form.title}
                    onChangeText={(title) => change({ title })}
                />
                <ChoiceTiles
                    multiple
                    label={t('layoutEditor.traits')}
                    options={TRAITS.map((value) => ({
                        value,
                        title: t(`layouts.traits.${value}`),
                    }))}
                    value={form.traits}
                    onChange={(traits) => change({ traits })}
                />
                <TextField
                    label={t('layouts.credit')}
                    maxLength={CREDIT_LIMIT}
                    value={form.credit}
                    onChangeText={(credit) => change({ credit })}
                />
            </Panel>
        </ScreenFrame>
    );
}
