import { SCREEN } from '../../constants/screens';
import FavouritesScreen from '../../screens/layouts/FavouritesScreen';
import LayoutDetailScreen from '../../screens/layouts/LayoutDetailScreen';
import { upFront } from './entries';

export const LAYOUT_SCREENS = [
    upFront(SCREEN.layoutDetail, 'layouts/:id', LayoutDetailScreen),
    upFront(SCREEN.favourites, 'favourites', FavouritesScreen),
];
