import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { fillFromReading, lookUpClan } from '../../core/medals/worksheet.js';
import { fetchClanLeague } from '../api/leagues';
import { KEPT_FOR_OFFLINE } from '../api/queryClient';
import { useTables } from './useTables';

/** The league of the calculator's clan, which keeps its inputs filled in until they are edited. */
export function useClanLeague({ inputs, change, isOpenedPlan }) {
    const tables = useTables();
    const { clanTag, followsGame } = inputs;
    // A saved plan stays as it was saved until the player asks for the game's data.
    const [isWanted, setWanted] = useState(!isOpenedPlan);

    const query = useQuery({
        queryKey: ['clanLeague', clanTag],
        queryFn: () => fetchClanLeague(clanTag),
        enabled: isWanted && clanTag !== null,
        ...KEPT_FOR_OFFLINE,
    });
    const reading = isWanted ? query.data : undefined;

    useEffect(() => {
        if (reading && followsGame) change((now) => fillFromReading(reading, now, tables));
    }, [reading, followsGame, change, tables]);

    return {
        query,
        reading,
        lookUp(tag) {
            if (isWanted && tag === clanTag) query.refetch();
            setWanted(true);
            change((now) => lookUpClan(tag, now));
        },
        /** Records a choice about the reading. `force` also fills in over the player's own entries. */
        choose: (part, { force } = {}) =>
            change((now) =>
                force || now.followsGame
                    ? { ...part, ...fillFromReading(reading, { ...now, ...part }, tables) }
                    : part,
            ),
    };
}
