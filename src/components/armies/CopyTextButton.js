import { useCopyAsText } from '../../hooks/useArmyText';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';

/** `army` is `{gameLink, level, name?}`. */
export default function CopyTextButton({ army }) {
    const { t } = useWords();
    const copyAsText = useCopyAsText();
    return (
        <ActionButton
            compact
            kind="secondary"
            icon="document-text"
            title={t('armies.copyText')}
            onPress={() => copyAsText(army)}
        />
    );
}
