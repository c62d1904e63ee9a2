// On a card: whether the player's village can run the army. Without its levels, it draws nothing.
import { useMemo } from 'react';

import { checkAgainstVillage } from '../../../core/armies/againstVillage.js';
import { useKnownVillage, useLinkedArmy } from '../../hooks/useArmy';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import Badge from '../ui/Badge';

function Mark({ gameLink, village }) {
    const { t } = useWords();
    const tables = useTables();
    const { army } = useLinkedArmy(gameLink);
    const { canRun, missing } = useMemo(
        () => checkAgainstVillage(army, village, tables),
        [army, village, tables],
    );

    if (canRun) return <Badge tone="green" icon="checkmark" text={t('myVillage.canRun')} />;
    const count = missing.length;
    return (
        <Badge
            tone="red"
            text={count > 0 ? t('myVillage.lacks', { count }) : t('myVillage.tooLarge')}
        />
    );
}

export default function VillageMark({ gameLink }) {
    const village = useKnownVillage();
    return village && <Mark gameLink={gameLink} village={village} />;
}
