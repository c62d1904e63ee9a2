import { useNavigation } from '@react-navigation/native';

import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { shareAddress } from '../../actions/copying';
import { deleteRecord } from '../../actions/records';
import { SCREEN } from '../../constants/screens';
import { useCopyAsText } from '../../hooks/useArmyText';
import { useWords } from '../../hooks/useWords';
import { offerUndo } from '../../store/toasts';
import BottomSheet from '../ui/BottomSheet';
import ListRow from '../ui/ListRow';

export default function MyArmyMenu({ record, onClose }) {
    const { t } = useWords();
    const navigation = useNavigation();
    const copyAsText = useCopyAsText();
    const { id, name, gameLink } = record;

    const entry = (icon, title, act, tone = 'violet') => (
        <ListRow
            icon={icon}
            tone={tone}
            title={title}
            trailing={null}
            onPress={async () => {
                // An iPhone drops a share sheet that opens while this one is closing.
                await act();
                onClose();
            }}
        />
    );
    const submit = () => navigation.navigate(SCREEN.submit, { armyId: id });
    const remove = () => offerUndo(t('myArmies.deleted', { name }), deleteRecord(OWN_ARMIES, id));

    return (
        <BottomSheet scroll title={name} onClose={onClose}>
            {entry('share-social-outline', t('common.share'), () => shareAddress(name, gameLink))}
            {entry('document-text-outline', t('armies.copyText'), () => copyAsText(record))}
            {entry('cloud-upload-outline', t('screens.Submit'), submit)}
            {entry('trash-outline', t('common.delete'), remove, 'red')}
        </BottomSheet>
    );
}
