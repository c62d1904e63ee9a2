// A library army against the player's village. Without that village's levels, it draws nothing.
import { checkAgainstVillage } from '../../../core/armies/againstVillage.js';
import { useKnownVillage, useLinkedArmy } from '../../hooks/useArmy';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import Panel from '../ui/Panel';
import ArmyVerdict from './ArmyVerdict';

export default function VillagePanel({ gameLink, onFit }) {
    const { t } = useWords();
    const tables = useTables();
    const village = useKnownVillage();
    const { army } = useLinkedArmy(gameLink);
    if (!village) return null;

    return (
        <Panel title={t('myVillage.title')}>
            <ArmyVerdict army={army} hall={village.hall} levels={village.levels} />
            {!checkAgainstVillage(army, village, tables).canRun && (
                <ActionButton
                    compact
                    kind="secondary"
                    icon="resize"
                    title={t('myVillage.fit')}
                    onPress={() => onFit(village.hall)}
                />
            )}
        </Panel>
    );
}
