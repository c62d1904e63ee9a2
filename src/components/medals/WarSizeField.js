import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';

export default function WarSizeField({ sizes, onEdit, ...props }) {
    const { t } = useWords();
    return (
        <ChoiceTiles
            columns={3}
            label={t('medals.clan.warSize')}
            options={sizes.map((size) => ({ value: size, title: t('medals.clan.size', { size }) }))}
            onChange={(warSize) => onEdit({ warSize })}
            {...props}
        />
    );
}
