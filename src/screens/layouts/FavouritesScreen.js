// Read from the device alone, so it opens the same offline.
import { useEffect, useState } from 'react';

import { ITEM_TYPES } from '../../../core/library/vocabulary.js';
import { syncFavourites } from '../../actions/favourites';
import ArmyCard, { ARMY_CARD_WIDTH } from '../../components/armies/ArmyCard';
import LayoutCard, { LAYOUT_CARD_WIDTH } from '../../components/layouts/LayoutCard';
import GoneCard from '../../components/library/GoneCard';
import CardList from '../../components/ui/CardList';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import { useWords } from '../../hooks/useWords';
import { useFavourites } from '../../store/favourites';
import { showFailure } from '../../store/toasts';

function renderCard(favourite) {
    if (favourite.isGone) return <GoneCard favourite={favourite} />;
    if (favourite.itemType === 'army') return <ArmyCard showsLevel army={favourite.item} />;
    return <LayoutCard showsLevel layout={favourite.item} />;
}

export default function FavouritesScreen({ navigation, route }) {
    const { t } = useWords();
    const [itemType, setItemType] = useState(route.params?.itemType === 'army' ? 'army' : 'layout');
    const entries = useFavourites((stored) => stored.entries);

    useEffect(() => {
        syncFavourites().catch((error) => error.isPassing || showFailure(error));
    }, []);

    const shelves = (
        <SectionTabs
            label={t('screens.Favourites')}
            options={ITEM_TYPES.map((value) => ({ value, title: t(`library.shelves.${value}`) }))}
            value={itemType}
            onChange={setItemType}
        />
    );
    const empty = (
        <Placeholder
            icon="heart"
            title={t('favourites.empty')}
            line={t('favourites.emptyLine')}
            action={{ title: t('favourites.browse'), onPress: navigation.goBack }}
        />
    );

    return (
        <ScreenFrame scroll={false} header={shelves}>
            <CardList
                items={entries.filter((entry) => entry.itemType === itemType)}
                keyOf={(entry) => entry.itemId}
                minCardWidth={itemType === 'army' ? ARMY_CARD_WIDTH : LAYOUT_CARD_WIDTH}
                renderCard={renderCard}
                empty={empty}
                onRefresh={() => syncFavourites().catch(showFailure)}
            />
        </ScreenFrame>
    );
}
