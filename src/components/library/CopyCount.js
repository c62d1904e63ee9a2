import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';

export default function CopyCount({ item, tone = 'soft', style }) {
    const { t } = useWords();
    return (
        <AppText size="caption" tone={tone} style={style}>
            {t('library.copies', { count: item.copyCount })}
        </AppText>
    );
}
