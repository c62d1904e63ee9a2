import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';

export default function CopyCount({ item, style }) {
    const { t } = useWords();
    return (
        <AppText size="caption" tone="soft" style={style}>
            {t('library.copies', { count: item.copyCount })}
        </AppText>
    );
}
