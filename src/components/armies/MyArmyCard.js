import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { checkArmy } from '../../../core/armies/checkArmy.js';
import { SCREEN } from '../../constants/screens';
import { useCapacity, useLinkedArmy } from '../../hooks/useArmy';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import CopyButton from '../library/CopyButton';
import RecordMark from '../records/RecordMark';
import Badge from '../ui/Badge';
import IconAction from '../ui/IconAction';
import Notice from '../ui/Notice';
import ArmyCardFrame from './ArmyCardFrame';
import MyArmyMenu from './MyArmyMenu';
import VillageMark from './VillageMark';

export default function MyArmyCard({ army: record }) {
    const { t, terms } = useWords();
    const navigation = useNavigation();
    const [hasMenu, setMenu] = useState(false);
    const { id, name, level, gameLink } = record;
    const { army } = useLinkedArmy(gameLink);
    const [problem] = checkArmy(army, useCapacity(level).hall, useTables()).problems;

    return (
        <>
            <ArmyCardFrame
                army={record}
                verdict={!problem && <VillageMark gameLink={gameLink} />}
                notice={problem && <Notice tone="red" text={describeError(problem)} />}
                marks={
                    <>
                        <Badge text={terms.level('main', level)} />
                        <RecordMark record={record} />
                    </>
                }
                onOpen={() => navigation.navigate(SCREEN.armyBuilder, { id })}
                actions={
                    <>
                        <IconAction
                            icon="ellipsis-horizontal"
                            label={t('myArmies.moreFor', { name })}
                            onPress={() => setMenu(true)}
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
            {hasMenu && <MyArmyMenu record={record} onClose={() => setMenu(false)} />}
        </>
    );
}

const styles = StyleSheet.create({ copy: { minWidth: '35%' } });
