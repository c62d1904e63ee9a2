import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { shareAddress } from '../../actions/copying';
import { SCREEN } from '../../constants/screens';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { deleteMyArmy } from '../../store/myArmies';
import CopyButton from '../library/CopyButton';
import Badge from '../ui/Badge';
import IconAction from '../ui/IconAction';
import ArmyCardFrame from './ArmyCardFrame';

export default function MyArmyCard({ army }) {
    const { t, terms } = useWords();
    const navigation = useNavigation();
    const ask = useConfirm();
    const { id, name, level, gameLink } = army;

    async function remove() {
        const question = { title: t('myArmies.deleteTitle', { name }), yes: t('common.delete') };
        if (await ask(question)) deleteMyArmy(id);
    }

    return (
        <ArmyCardFrame
            army={army}
            marks={<Badge text={terms.level('main', level)} style={styles.level} />}
            onOpen={() => navigation.navigate(SCREEN.armyBuilder, { id })}
            actions={
                <>
                    <IconAction
                        icon="trash-outline"
                        label={t('common.deleteNamed', { name })}
                        onPress={remove}
                    />
                    <IconAction
                        icon="share-social-outline"
                        label={t('myArmies.shareNamed', { name })}
                        onPress={() => shareAddress(name, gameLink)}
                    />
                    <CopyButton
                        compact
                        itemType="army"
                        item={{ name, gameLink }}
                        style={styles.copy}
                    />
                </>
            }
        />
    );
}

const styles = StyleSheet.create({ level: { alignSelf: 'flex-start' }, copy: { flex: 1 } });
