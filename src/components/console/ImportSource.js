// An import's first step: a file, or pasted text.
import { IMPORT_LIMIT_MB } from '../../../core/curation/limits.js';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import PasteField from '../ui/PasteField';

export default function ImportSource({ flow }) {
    const { t } = useWords();
    const { isPending, error, variables } = flow.previewing;
    const isFromText = typeof variables === 'string';

    return (
        <>
            <Panel title={t('import.fromFile')}>
                <AppText size="small" tone="soft">
                    {t('import.fileLine', { limit: IMPORT_LIMIT_MB })}
                </AppText>
                <ActionButton
                    icon="document-text-outline"
                    title={t('import.pickFile')}
                    busy={isPending && !isFromText}
                    disabled={isPending}
                    onPress={flow.previewFile}
                />
                {error && !isFromText && <Notice error={error} />}
            </Panel>
            <Panel title={t('import.fromText')}>
                <PasteField
                    label={t('import.pasted')}
                    error={isFromText ? error : null}
                    value={flow.pasted}
                    onChangeText={flow.setPasted}
                />
                <ActionButton
                    kind="secondary"
                    title={t('import.preview')}
                    busy={isPending && isFromText}
                    disabled={isPending || flow.pasted.trim() === ''}
                    onPress={flow.previewPasted}
                />
            </Panel>
            <Notice text={t('import.previewFirst')} />
        </>
    );
}
