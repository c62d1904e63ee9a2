import { useCallback, useLayoutEffect } from 'react';

import { OWN_ARMIES } from '../../../core/records/ownArmyKind.js';
import { ARMY_CARD_WIDTH } from '../../components/armies/ArmyCard';
import MyArmyCard from '../../components/armies/MyArmyCard';
import CardList from '../../components/ui/CardList';
import HeaderAction from '../../components/ui/HeaderAction';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useFreshRecords } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';

const renderCard = (army) => <MyArmyCard army={army} />;

export default function MyArmiesScreen({ navigation }) {
    const { t } = useWords();
    const armies = useFreshRecords(OWN_ARMIES);
    const build = useCallback(() => navigation.navigate(SCREEN.armyBuilder), [navigation]);

    useLayoutEffect(() => {
        navigation.setOptions({
            headerRight: () => (
                <HeaderAction icon="add" label={t('myArmies.build')} onPress={build} />
            ),
        });
    }, [navigation, build, t]);

    const empty = (
        <Placeholder
            icon="bookmark"
            title={t('myArmies.empty')}
            line={t('myArmies.emptyLine')}
            action={{ title: t('myArmies.build'), onPress: build }}
        />
    );
    return (
        <ScreenFrame scroll={false}>
            <CardList
                items={armies}
                minCardWidth={ARMY_CARD_WIDTH}
                renderCard={renderCard}
                empty={empty}
            />
        </ScreenFrame>
    );
}
