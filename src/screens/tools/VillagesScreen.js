import { useState } from 'react';

import { VILLAGES } from '../../../core/villages/villageKind.js';
import { chooseVillage } from '../../actions/villages';
import OtherVersionNotice from '../../components/records/OtherVersionNotice';
import RecordMark from '../../components/records/RecordMark';
import Badge from '../../components/ui/Badge';
import IconAction from '../../components/ui/IconAction';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import Row from '../../components/ui/Row';
import ScreenFrame from '../../components/ui/ScreenFrame';
import VillageForm from '../../components/villages/VillageForm';
import VillageRow from '../../components/villages/VillageRow';
import { SCREEN } from '../../constants/screens';
import { useFreshRecords } from '../../hooks/useRecords';
import { useActiveVillage, useVillageName, useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';

export default function VillagesScreen({ navigation }) {
    const { t } = useWords();
    useFreshRecords(VILLAGES);
    const villages = useVillages();
    const active = useActiveVillage();
    const nameOf = useVillageName();
    // The village in the form as it was when that opened, or {} for a new one.
    const [edited, setEdited] = useState(null);

    const way = (name, icon, onPress) => (
        <ListRow
            icon={icon}
            tone="violet"
            title={t(`villages.ways.${name}`)}
            detail={t(`villages.wayLines.${name}`)}
            onPress={onPress}
        />
    );
    return (
        <ScreenFrame>
            {villages.map((village) => (
                <Panel key={village.id}>
                    <VillageRow
                        showsAge
                        village={village}
                        isActive={village === active}
                        trailing={
                            <IconAction
                                icon="create-outline"
                                label={t('villages.editNamed', { name: nameOf(village) })}
                                onPress={() => setEdited(village)}
                            />
                        }
                        onPress={() => chooseVillage(village.id)}
                    />
                    {village === active && villages.length > 1 && (
                        <Row>
                            <Badge tone="violet" icon="checkmark" text={t('villages.active')} />
                        </Row>
                    )}
                    <RecordMark record={village} />
                    <OtherVersionNotice bare kind={VILLAGES} record={village} />
                </Panel>
            ))}
            <Panel title={t('villages.add')}>
                {way('export', 'clipboard', () =>
                    navigation.navigate(SCREEN.upgradeTime, { way: 'export' }),
                )}
                {way('tag', 'search', () =>
                    navigation.popTo(SCREEN.tabs, { screen: SCREEN.stats }),
                )}
                {way('hall', 'home', () => setEdited({}))}
            </Panel>
            {edited && <VillageForm village={edited} onClose={() => setEdited(null)} />}
        </ScreenFrame>
    );
}
