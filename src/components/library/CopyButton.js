import { copyToGame } from '../../actions/copying';
import { SHELF } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';

/** The one tap, for any item with a `gameLink`. */
export default function CopyButton({ itemType, item, ...props }) {
    const { t } = useWords();
    return (
        <ActionButton
            icon="copy"
            title={t('library.copy')}
            label={t('library.copyNamed', { name: SHELF[itemType].titleOf(item) })}
            onPress={() => copyToGame(itemType, item)}
            {...props}
        />
    );
}
