import { SCREEN } from '../../constants/screens';
import SavedScreen from '../../screens/layouts/SavedScreen';
import LayoutDetailScreen from '../../screens/layouts/LayoutDetailScreen';
import { upFront } from './entries';

export const LAYOUT_SCREENS = [
    upFront(SCREEN.layoutDetail, 'layouts/:id', LayoutDetailScreen),
    upFront(SCREEN.favourites, 'favourites', SavedScreen),
];
