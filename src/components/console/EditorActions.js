// The foot of a curator's form: why the last save failed, and the ways to save.
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';
import Row from '../ui/Row';

const PUBLISH = { state: 'published', titleKey: 'common.publish', kind: 'primary' };

const ACTIONS = {
    draft: [{ state: 'draft', titleKey: 'common.saveDraft', kind: 'secondary' }, PUBLISH],
    published: [
        { state: 'retired', titleKey: 'common.retire', kind: 'danger' },
        { state: 'published', titleKey: 'common.save', kind: 'primary' },
    ],
    retired: [
        { state: 'retired', titleKey: 'common.save', kind: 'secondary' },
        { ...PUBLISH, titleKey: 'console.publishAgain' },
    ],
};

/**
 * Pass it as ScreenFrame's `footer`, with the `editor` from useItemEditor. An error about one of
 * `fields` is spelt out under that field by the form, so here it is only pointed to.
 */
export default function EditorActions({ editor, fields = [], disabled }) {
    const { t } = useWords();
    const { item, error, savingAs, save, loadNewer } = editor;
    const isShownAbove = fields.includes(error?.details?.field);
    const reload = { title: t('console.loadNewer'), onPress: loadNewer };

    return (
        <>
            {error && (
                <Notice
                    error={error}
                    text={isShownAbove ? t('console.fixField') : undefined}
                    action={error.code === 'staleEdit' ? reload : undefined}
                />
            )}
            <Row even={120}>
                {ACTIONS[item?.state ?? 'draft'].map(({ state, titleKey, kind }) => (
                    <ActionButton
                        key={state}
                        kind={kind}
                        title={t(titleKey)}
                        busy={savingAs === state}
                        disabled={disabled || (savingAs !== null && savingAs !== state)}
                        onPress={() => save(state)}
                    />
                ))}
            </Row>
        </>
    );
}
