// Fetches the browsed hall's armies while the player is still in Layouts, so that the tab opens on
// cards, offline too. It draws nothing, and is in web's first download: keep its imports light.
import { useEffect } from 'react';

import { fetchShelfPage } from '../../actions/items';
import { useBrowsedHall } from '../../hooks/useVillages';
import { usePreferences } from '../../store/preferences';
import { placeOf, seenIn } from '../../store/seenItems';

// The first layouts go first, and a hall that is only passed on the way costs nothing.
const WAIT_MS = 1500;

export default function ArmiesAhead() {
    const [level] = useBrowsedHall();
    useEffect(() => {
        const timer = setTimeout(() => {
            if (seenIn(placeOf('army', { level })).length > 0) return;
            const { sort } = usePreferences.getState();
            // If this fails, the tab asks for itself and says why.
            fetchShelfPage('army', { level, sort }).catch(() => {});
        }, WAIT_MS);
        return () => clearTimeout(timer);
    }, [level]);
    return null;
}
