// The header's heart, one tap from either shelf to the favourites and all else that is saved.
import { useNavigation } from '@react-navigation/native';

import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';
import HeaderAction from '../ui/HeaderAction';

export default function FavouritesLink({ itemType }) {
    const { t } = useWords();
    const navigation = useNavigation();
    return (
        <HeaderAction
            icon="heart"
            label={t('saved.sections.favourites')}
            onPress={() => navigation.navigate(SCREEN.favourites, { itemType })}
        />
    );
}
