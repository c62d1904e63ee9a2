// Paste, pick a screenshot, choose a category, Publish. Everything below the category is optional.
import { RuleError, attempt } from '../../../core/RuleError.js';
import { suggestTitle } from '../../../core/curation/suggestTitle.js';
import { placeLayout } from '../../../core/library/placeLayout.js';
import CategoryTiles from '../../components/console/CategoryTiles';
import EditorActions from '../../components/console/EditorActions';
import LayoutDetailsFields from '../../components/console/LayoutDetailsFields';
import LinkFacts from '../../components/console/LinkFacts';
import ScreenshotField from '../../components/console/ScreenshotField';
import ActionButton from '../../components/ui/ActionButton';
import Notice from '../../components/ui/Notice';
import Panel from '../../components/ui/Panel';
import PasteField from '../../components/ui/PasteField';
import QueryPlaceholder from '../../components/ui/QueryPlaceholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useConfirm } from '../../hooks/useConfirm';
import { usePictureUpload } from '../../hooks/useConsole';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';

const toForm = (layout) => ({
    gameLink: layout?.gameLink ?? '',
    imageUrl: layout?.imageUrl ?? layout?.pictureSource ?? null,
    category: layout?.category ?? null,
    title: layout?.title ?? '',
    traits: layout?.traits ?? [],
    note: layout?.note ?? '',
    credit: layout?.credit ?? '',
});

function toFields(form, tables) {
    const { gameLink, linkId } = placeLayout(form, tables);
    if (!form.category) throw new RuleError('categoryMissing', { field: 'category' });
    return { ...form, gameLink, title: form.title.trim() || suggestTitle(linkId) };
}

export default function LayoutEditorScreen({ navigation }) {
    const { t, terms } = useWords();
    const ask = useConfirm();
    const tables = useTables();
    const editor = useItemEditor('layout', { toForm, toFields: (form) => toFields(form, tables) });
    const { item, form, change, errorOf } = editor;

    const uploading = usePictureUpload((imageUrl) => change({ imageUrl }));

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

    const [from, to] = [item, link.value].map(
        (place) => place && terms.level(place.village, place.level),
    );
    const move = from && to && from !== to && t('layoutEditor.moves', { from, to });
    async function save(state) {
        const question = {
            title: t('layoutEditor.moveQuestion', { to }),
            message: move,
            yes: t('layoutEditor.move'),
        };
        if (!move || (await ask(question))) editor.save(state);
    }

    return (
        <ScreenFrame
            footer={<EditorActions editor={{ ...editor, save }} disabled={uploading.isPending} />}
        >
            <Panel>
                <PasteField
                    label={t('layoutEditor.link')}
                    hint={!link.value && t('layoutEditor.linkHint')}
                    error={link.error ?? errorOf('gameLink')}
                    value={form.gameLink}
                    onChangeText={(gameLink) => change({ gameLink })}
                />
                {link.value && <LinkFacts place={link.value} />}
                {Boolean(move) && <Notice tone="amber" text={move} />}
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
                    onPick={uploading.pick}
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
                <LayoutDetailsFields
                    form={form}
                    change={change}
                    suggestedTitle={link.value && suggestTitle(link.value.linkId)}
                />
            </Panel>
        </ScreenFrame>
    );
}
