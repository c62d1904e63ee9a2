import { useActiveVillage, useVillages } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import Glyph from '../ui/Glyph';
import VillageRow from './VillageRow';

export default function VillageSheet({ onPick, onManage, onClose }) {
    const { t } = useWords();
    const active = useActiveVillage();
    const manage = <ActionButton kind="plain" title={t('villages.manage')} onPress={onManage} />;

    return (
        <BottomSheet scroll title={t('screens.Villages')} footer={manage} onClose={onClose}>
            {useVillages().map((village) => (
                <VillageRow
                    key={village.id}
                    village={village}
                    isActive={village === active}
                    trailing={
                        village === active ? (
                            <Glyph name="checkmark" size={22} tone="violet" />
                        ) : null
                    }
                    onPress={() => onPick(village.id)}
                />
            ))}
        </BottomSheet>
    );
}
