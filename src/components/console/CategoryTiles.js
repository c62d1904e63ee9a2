import { CATEGORIES } from '../../../core/library/vocabulary.js';
import { CATEGORY_LOOK } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';

export default function CategoryTiles(props) {
    const { t } = useWords();
    const options = CATEGORIES.map((value) => ({
        value,
        title: t(`layouts.categories.${value}`),
        ...CATEGORY_LOOK[value],
    }));
    return <ChoiceTiles options={options} {...props} />;
}
