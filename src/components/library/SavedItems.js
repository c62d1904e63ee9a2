// Favourites, or recent copies: entries that hold their items, so they read the same offline.
import { useState } from 'react';

import { useOfferSwipeOrder } from '../../hooks/useSwipeOrder';
import { useBrowsing } from '../../store/browsing';
import ArmyCard, { ARMY_CARD_WIDTH } from '../armies/ArmyCard';
import LayoutCard, { layoutCardWidth } from '../layouts/LayoutCard';
import CardList from '../ui/CardList';
import GoneCard from './GoneCard';

/** The order that the list opened with, under anything new: a Copy must not move its card away. */
function useSteadyOrder(entries) {
    const [places] = useState(() => new Map(entries.map(({ itemId }, place) => [itemId, place])));
    const placeOf = ({ itemId }) => places.get(itemId) ?? -1;
    return [...entries].sort((a, b) => placeOf(a) - placeOf(b));
}

/** `entries` are all of one `itemType`. The rest are CardList's props. */
export default function SavedItems({ itemType, entries, ...props }) {
    const large = useBrowsing((browsing) => browsing.showsLargeCards);
    const shown = useSteadyOrder(entries);
    useOfferSwipeOrder(shown.filter(({ isGone }) => !isGone).map(({ item }) => item));

    function renderCard(entry) {
        const { item, copiedAt } = entry;
        if (entry.isGone) return <GoneCard favourite={entry} />;
        if (itemType === 'army') return <ArmyCard showsLevel army={item} />;
        return <LayoutCard showsLevel layout={item} large={large} copiedAt={copiedAt} />;
    }

    return (
        <CardList
            items={shown}
            keyOf={(entry) => entry.itemId}
            minCardWidth={itemType === 'army' ? ARMY_CARD_WIDTH : layoutCardWidth(large)}
            renderCard={renderCard}
            {...props}
        />
    );
}
