// The core job: it opens on the player's hall, or the last one looked at, one tap from the game.
import { LAYOUT_REALMS } from '../../../core/library/vocabulary.js';
import CardSizeButton from '../../components/layouts/CardSizeButton';
import CategoryChips from '../../components/layouts/CategoryChips';
import HallQuestion from '../../components/layouts/HallQuestion';
import LayoutCard, { layoutCardWidth } from '../../components/layouts/LayoutCard';
import TraitChips from '../../components/layouts/TraitChips';
import LevelChips from '../../components/library/LevelChips';
import ShelfFrame from '../../components/library/ShelfFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import { useIsLow } from '../../hooks/useIsLow';
import { useLayoutFilter } from '../../hooks/useLayoutFilter';
import { useShelfCounts } from '../../hooks/useLibrary';
import { useOfferSwipeOrder } from '../../hooks/useSwipeOrder';
import { useActiveVillage } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import { useBrowsing } from '../../store/browsing';

export default function LayoutsScreen() {
    const { t, terms } = useWords();
    const filter = useLayoutFilter();
    const { search, list } = filter;
    const { village, level, category, q } = search;
    const { countOf, refetchCounts } = useShelfCounts('layout');
    const { showsLargeCards: large, hidesHallQuestion } = useBrowsing();
    const asksHall = !useActiveVillage() && !hidesHallQuestion && village === 'main';
    // The question would push the first Copy off a low screen, so there the categories wait for it.
    const showsCategories = !(useIsLow() && asksHall);
    useOfferSwipeOrder(list.items, list.query);

    const empty = {
        icon: q ? 'search' : 'grid',
        title: t(q || filter.isRefined ? 'common.noMatches' : 'layouts.empty'),
        line: t(q ? 'layouts.noMatchesLine' : 'layouts.emptyLine'),
        action: q || category || filter.isRefined ? filter.showAll : undefined,
    };
    const realms = (
        <SectionTabs
            label={t('layouts.village')}
            options={LAYOUT_REALMS.map((value) => ({
                value,
                title: t(`layouts.villages.${value}`),
            }))}
            value={village}
            onChange={filter.chooseRealm}
        />
    );
    const traits = <TraitChips search={search} countOf={countOf} onChange={filter.refine} />;
    const filters = (
        <>
            {asksHall ? (
                <HallQuestion shownLevel={level} />
            ) : (
                <LevelChips
                    village={village}
                    value={level}
                    countOf={(other) => countOf({ village, level: other, category })}
                    onChange={filter.chooseLevel}
                />
            )}
            {showsCategories && (
                <CategoryChips search={search} countOf={countOf} onChange={filter.chooseCategory} />
            )}
        </>
    );

    return (
        <ShelfFrame
            itemType="layout"
            title={terms.level(village, level)}
            strip={realms}
            listKey={village}
            testID="layout-grid"
            list={list}
            filters={filters}
            finer={{ chips: traits, isSet: filter.isRefined, clear: filter.unrefine }}
            search={{ label: t('layouts.search'), beside: <CardSizeButton />, ...filter.field }}
            empty={empty}
            minCardWidth={layoutCardWidth(large)}
            renderCard={(layout) => <LayoutCard layout={layout} large={large} />}
            onRefresh={refetchCounts}
        />
    );
}
