import { useMemo } from 'react';

import { OWN_BASES } from '../../core/bases/ownBaseKind.js';
import { placeOfBase } from '../../core/bases/placeOfBase.js';
import { useRecords } from './useRecords';

/** The `{village, level}` of each of the player's bases, for a filter's choices. */
export function useOwnBasePlaces() {
    const bases = useRecords(OWN_BASES);
    return useMemo(() => bases.map(placeOfBase), [bases]);
}
