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

/** Pass it as ScreenFrame's `footer`, with the `editor` from useItemEditor. */
export default function EditorActions({ editor, disabled }) {
    const { t } = useWords();
    const { item, error, savingAs, save, loadNewer } = editor;
    const reload = { title: t('console.loadNewer'), onPress: loadNewer };

    return (
        <>
            {error && (
                <Notice error={error} action={error.code === 'staleEdit' ? reload : undefined} />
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
