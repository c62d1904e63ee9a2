// It shares its hall with Layouts, so both open where the player left either.
import { useState } from 'react';

import ArmyCard, { ARMY_CARD_WIDTH } from '../../components/armies/ArmyCard';
import ArmyFilters from '../../components/armies/ArmyFilters';
import ArmyToolStrip from '../../components/armies/ArmyToolStrip';
import LevelChips from '../../components/library/LevelChips';
import ShelfFrame from '../../components/library/ShelfFrame';
import AppText from '../../components/ui/AppText';
import { SCREEN } from '../../constants/screens';
import { useArmyHall, useKnownVillage } from '../../hooks/useArmy';
import { useArmyMatcher, useRunnableArmies } from '../../hooks/useArmySearch';
import { useShelfCounts, useShelfList } from '../../hooks/useLibrary';
import { useListFilter } from '../../hooks/useListFilter';
import { useWords } from '../../hooks/useWords';
import { usePreferences } from '../../store/preferences';

const UNFILTERED = { difficulty: null, purpose: null, isRunnable: false };

const renderCard = (army) => <ArmyCard army={army} />;

export default function ArmiesScreen({ navigation }) {
    const { t, terms } = useWords();
    const [level, browse] = useArmyHall();
    const village = useKnownVillage();
    const sort = usePreferences((preferences) => preferences.sort);
    const { search, field, showAll } = useListFilter();
    const [chosen, setChosen] = useState(UNFILTERED);
    const { difficulty, purpose } = chosen;
    const runner = chosen.isRunnable ? village : null;

    const listed = useShelfList(
        'army',
        { level, difficulty, purpose, sort, q: search || undefined },
        { matches: useArmyMatcher(search) },
    );
    const list = useRunnableArmies(listed, runner);
    const { countOf, refetchCounts } = useShelfCounts('army');
    const countWith = (other) => countOf({ level, difficulty, purpose, ...other });
    const hall = terms.level('main', level);

    function describeEmpty() {
        const clear = {
            ...showAll,
            onPress() {
                showAll.onPress();
                setChosen(UNFILTERED);
            },
        };
        if (runner && listed.items.length > 0) {
            return {
                icon: 'home',
                title: t('myVillage.none'),
                line: t('myVillage.noneLine'),
                action: clear,
            };
        }
        if (search) {
            const line = `${t('armies.searchedHall', { hall })} ${t('armies.noMatchesLine')}`;
            return { icon: 'search', title: t('common.noMatches'), line, action: clear };
        }
        const build = {
            title: t('myArmies.build'),
            onPress: () => navigation.navigate(SCREEN.armyBuilder),
        };
        const action = difficulty || purpose ? clear : build;
        return { icon: 'flag', title: t('armies.empty'), line: t('armies.emptyLine'), action };
    }

    const filters = (
        <>
            <LevelChips
                value={level}
                countOf={(other) => countWith({ level: other })}
                onChange={browse}
            />
            <ArmyFilters
                filters={chosen}
                knowsVillage={Boolean(village)}
                countOf={countWith}
                onChange={(part) => setChosen({ ...chosen, ...part })}
            />
        </>
    );
    const scope = search !== '' && list.items.length > 0 && (
        <AppText size="caption" tone="soft" center>
            {t('armies.searchedHall', { hall })}
        </AppText>
    );

    return (
        <ShelfFrame
            itemType="army"
            title={hall}
            strip={<ArmyToolStrip />}
            list={list}
            filters={filters}
            search={{ label: t('armies.search'), ...field }}
            empty={describeEmpty()}
            note={scope}
            minCardWidth={ARMY_CARD_WIDTH}
            renderCard={renderCard}
            onRefresh={refetchCounts}
        />
    );
}
