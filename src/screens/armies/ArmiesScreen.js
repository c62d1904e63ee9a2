// It shares its hall with Layouts, so both open where the player left either.
import { DIFFICULTIES } from '../../../core/armies/vocabulary.js';
import ArmyCard, { ARMY_CARD_WIDTH } from '../../components/armies/ArmyCard';
import ArmyToolStrip from '../../components/armies/ArmyToolStrip';
import LevelChips from '../../components/library/LevelChips';
import ShelfFrame from '../../components/library/ShelfFrame';
import ChipRow from '../../components/ui/ChipRow';
import { SCREEN } from '../../constants/screens';
import { useMyHall } from '../../hooks/useArmy';
import { useArmySearch } from '../../hooks/useArmySearch';
import { useShelfCounts, useShelfList } from '../../hooks/useLibrary';
import { useListFilter } from '../../hooks/useListFilter';
import { useWords } from '../../hooks/useWords';
import { chooseLevel, usePreferences } from '../../store/preferences';

const renderCard = (army) => <ArmyCard army={army} />;

export default function ArmiesScreen({ navigation }) {
    const { t, terms } = useWords();
    const level = useMyHall();
    const sort = usePreferences((preferences) => preferences.sort);
    const { choice: difficulty, search, chips, field, showAll } = useListFilter();

    const list = useArmySearch(useShelfList('army', { level, difficulty, sort }), search);
    const { countOf, refetchCounts } = useShelfCounts('army');

    const difficulties = [null, ...DIFFICULTIES].map((value) => ({
        value,
        title: value ? t(`armies.difficulties.${value}`) : t('common.all'),
        count: countOf({ level, difficulty: value }),
        showsCount: true,
    }));
    const build = {
        title: t('myArmies.build'),
        onPress: () => navigation.navigate(SCREEN.armyBuilder),
    };
    const empty = {
        icon: search ? 'search' : 'flag',
        title: t(search ? 'common.noMatches' : 'armies.empty'),
        line: t(search ? 'armies.noMatchesLine' : 'armies.emptyLine'),
        action: search || difficulty ? showAll : build,
    };

    const filters = (
        <>
            <LevelChips
                value={level}
                countOf={(other) => countOf({ level: other, difficulty })}
                onChange={(chosen) => chooseLevel('main', chosen)}
            />
            <ChipRow label={t('armies.difficulty')} options={difficulties} {...chips} />
        </>
    );

    return (
        <ShelfFrame
            itemType="army"
            title={terms.level('main', level)}
            strip={<ArmyToolStrip />}
            list={list}
            filters={filters}
            search={{ label: t('armies.search'), ...field }}
            empty={empty}
            minCardWidth={ARMY_CARD_WIDTH}
            renderCard={renderCard}
            onRefresh={refetchCounts}
        />
    );
}
