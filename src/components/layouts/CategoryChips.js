import { CATEGORIES } from '../../../core/library/vocabulary.js';
import { CATEGORY_LOOK } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import ChipRow from '../ui/ChipRow';

/** The main village has every category. Elsewhere, those that the realm has no layout of are left out. */
export default function CategoryChips({ search: { village, level, category }, countOf, onChange }) {
    const { t } = useWords();
    const offered = CATEGORIES.filter(
        (value) =>
            village === 'main' || value === category || countOf({ village, category: value }),
    );
    if (offered.length === 0) return null;

    const options = [null, ...offered].map((value) => ({
        value,
        title: value ? t(`layouts.categories.${value}`) : t('common.all'),
        count: countOf({ village, level, category: value }),
        showsCount: true,
        ...CATEGORY_LOOK[value],
    }));
    return (
        <ChipRow
            label={t('layouts.category')}
            options={options}
            value={category}
            onChange={onChange}
        />
    );
}
