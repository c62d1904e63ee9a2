// The core job: it opens on the last village and level, one tap from the game.
import { CATEGORIES, TRAITS, VILLAGES } from '../../../core/library/vocabulary.js';
import { matchesSearch } from '../../../core/text.js';
import LayoutCard, { LAYOUT_CARD_WIDTH } from '../../components/layouts/LayoutCard';
import LevelChips from '../../components/library/LevelChips';
import ShelfFrame from '../../components/library/ShelfFrame';
import ChipRow from '../../components/ui/ChipRow';
import SectionTabs from '../../components/ui/SectionTabs';
import { CATEGORY_LOOK } from '../../constants/library';
import { useShelfCounts, useShelfList } from '../../hooks/useLibrary';
import { useListFilter } from '../../hooks/useListFilter';
import { useWords } from '../../hooks/useWords';
import { chooseLevel, usePreferences } from '../../store/preferences';

const renderCard = (layout) => <LayoutCard layout={layout} />;

/** The server knows traits by their English names, so one typed in another language is swapped. */
function asServerSearch(text, t) {
    const named = TRAITS.filter((trait) => matchesSearch(t(`layouts.traits.${trait}`), text));
    const isForeignTrait = text.length > 3 && named.length === 1 && !matchesSearch(named[0], text);
    return isForeignTrait ? named[0] : text;
}

export default function LayoutsScreen() {
    const { t, terms } = useWords();
    const { village, levels, sort } = usePreferences();
    const level = levels[village];
    const { choice: category, search, chips, field, showAll } = useListFilter();
    const q = asServerSearch(search, t);

    const list = useShelfList('layout', { village, level, category, sort, q });
    const { countOf, refetchCounts } = useShelfCounts('layout');

    const categories = [null, ...CATEGORIES].map((value) => ({
        value,
        title: value ? t(`layouts.categories.${value}`) : t('common.all'),
        count: countOf({ village, level, category: value }),
        showsCount: true,
        ...CATEGORY_LOOK[value],
    }));
    const empty = {
        icon: q ? 'search' : 'grid',
        title: t(q ? 'common.noMatches' : 'layouts.empty'),
        line: t(q ? 'layouts.noMatchesLine' : 'layouts.emptyLine'),
        action: q || category ? showAll : undefined,
    };

    const villages = (
        <SectionTabs
            label={t('layouts.village')}
            options={VILLAGES.map((value) => ({ value, title: t(`layouts.villages.${value}`) }))}
            value={village}
            onChange={(chosen) => usePreferences.setState({ village: chosen })}
        />
    );
    const filters = (
        <>
            <LevelChips
                village={village}
                value={level}
                countOf={(other) => countOf({ village, level: other, category })}
                onChange={(chosen) => chooseLevel(village, chosen)}
            />
            <ChipRow label={t('layouts.category')} options={categories} {...chips} />
        </>
    );

    return (
        <ShelfFrame
            itemType="layout"
            title={terms.level(village, level)}
            strip={villages}
            listKey={village}
            testID="layout-grid"
            list={list}
            filters={filters}
            search={{ label: t('layouts.search'), ...field }}
            empty={empty}
            minCardWidth={LAYOUT_CARD_WIDTH}
            renderCard={renderCard}
            onRefresh={refetchCounts}
        />
    );
}
