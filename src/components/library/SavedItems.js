// Favourites, or recent copies: entries that hold their items, so they read the same offline.
import { useOfferSwipeOrder } from '../../hooks/useSwipeOrder';
import { useBrowsing } from '../../store/browsing';
import ArmyCard, { ARMY_CARD_WIDTH } from '../armies/ArmyCard';
import LayoutCard, { layoutCardWidth } from '../layouts/LayoutCard';
import CardList from '../ui/CardList';
import GoneCard from './GoneCard';

/** `entries` are all of one `itemType`. The rest are CardList's props. */
export default function SavedItems({ itemType, entries, ...props }) {
    const large = useBrowsing((browsing) => browsing.showsLargeCards);
    useOfferSwipeOrder(entries.filter(({ isGone }) => !isGone).map(({ item }) => item));

    function renderCard(entry) {
        const { item, copiedAt } = entry;
        if (entry.isGone) return <GoneCard favourite={entry} />;
        if (itemType === 'army') return <ArmyCard showsLevel army={item} />;
        return <LayoutCard showsLevel layout={item} large={large} copiedAt={copiedAt} />;
    }

    return (
        <CardList
            items={entries}
            keyOf={(entry) => entry.itemId}
            minCardWidth={itemType === 'army' ? ARMY_CARD_WIDTH : layoutCardWidth(large)}
            renderCard={renderCard}
            {...props}
        />
    );
}
