import { toggleFavourite } from '../../actions/favourites';
import { SHELF } from '../../constants/library';
import { useWords } from '../../hooks/useWords';
import { findFavourite, useFavourites } from '../../store/favourites';
import IconAction from '../ui/IconAction';

export default function HeartButton({ itemType, item }) {
    const { t } = useWords();
    const isKept = useFavourites((stored) => findFavourite(item.id, stored) !== undefined);
    return (
        <IconAction
            role="checkbox"
            aria-checked={isKept}
            label={t('favourites.toggle', { name: SHELF[itemType].titleOf(item) })}
            icon={isKept ? 'heart' : 'heart-outline'}
            tone={isKept ? 'red' : undefined}
            onPress={() => toggleFavourite(itemType, item)}
        />
    );
}
