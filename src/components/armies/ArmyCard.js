import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN } from '../../constants/screens';
import CopyButton from '../library/CopyButton';
import CopyCount from '../library/CopyCount';
import HeartButton from '../library/HeartButton';
import ArmyCardFrame from './ArmyCardFrame';
import ArmyMarks from './ArmyMarks';
import VillageMark from './VillageMark';

export const ARMY_CARD_WIDTH = 290;

/** `showsLevel` is for lists that mix levels. */
export default memo(function ArmyCard({ army, showsLevel }) {
    const navigation = useNavigation();
    return (
        <ArmyCardFrame
            army={army}
            verdict={<VillageMark gameLink={army.gameLink} />}
            marks={
                <>
                    <ArmyMarks army={army} showsLevel={showsLevel} />
                    <CopyCount item={army} />
                </>
            }
            onOpen={() => navigation.navigate(SCREEN.armyDetail, { id: army.id })}
            actions={
                <>
                    <HeartButton itemType="army" item={army} />
                    <CopyButton compact itemType="army" item={army} style={styles.copy} />
                </>
            }
        />
    );
});

const styles = StyleSheet.create({ copy: { minWidth: '35%' } });
