// Favourites, Recently copied and My bases. All are read from the device, so it opens the same offline.
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_TYPES } from '../../../core/library/vocabulary.js';
import { syncCopies } from '../../actions/copying';
import { syncFavourites } from '../../actions/favourites';
import MyBases from '../../components/bases/MyBases';
import SavedItems from '../../components/library/SavedItems';
import ChipRow from '../../components/ui/ChipRow';
import HeaderAction from '../../components/ui/HeaderAction';
import Placeholder from '../../components/ui/Placeholder';
import ScreenFrame from '../../components/ui/ScreenFrame';
import SectionTabs from '../../components/ui/SectionTabs';
import { SCREEN } from '../../constants/screens';
import { useHallFilter } from '../../hooks/useHallFilter';
import { useRecentCopies, useSavedItems } from '../../hooks/useItems';
import { useOwnBasePlaces } from '../../hooks/useOwnBases';
import { useWords } from '../../hooks/useWords';
import { useFavourites } from '../../store/favourites';
import { showFailure } from '../../store/toasts';
import { GAP, GRID_WIDTH } from '../../theme';

const SECTIONS = ['favourites', 'recent', 'bases'];
const EMPTY_ICON = { favourites: 'heart', recent: 'time' };

const refresh = () => Promise.all([syncFavourites(), syncCopies()]);

function useShareSetAction(navigation, isOffered) {
    const { t } = useWords();
    useLayoutEffect(() => {
        const share = (
            <HeaderAction
                icon="share-social"
                label={t('screens.ShareSet')}
                onPress={() => navigation.navigate(SCREEN.shareSet)}
            />
        );
        navigation.setOptions({ headerRight: () => isOffered && share });
    }, [navigation, isOffered, t]);
}

export default function SavedScreen({ navigation, route: { params } }) {
    const { t } = useWords();
    const section = SECTIONS.includes(params?.section) ? params.section : SECTIONS[0];
    const [wantedType, setWantedType] = useState(params?.itemType);

    const held = {
        favourites: useFavourites((stored) => stored.entries),
        recent: useRecentCopies(),
        bases: [],
    }[section];
    const itemTypes = ITEM_TYPES.filter((type) => held.some((entry) => entry.itemType === type));
    const itemType = itemTypes.includes(wantedType) ? wantedType : itemTypes[0];
    const entries = held.filter((entry) => entry.itemType === itemType);

    const listName = `${section} ${itemType}`;
    const basePlaces = useOwnBasePlaces();
    const itemPlaces = entries.map(({ item }) => item).filter(Boolean);
    const { matches, chips } = useHallFilter(
        section === 'bases' ? basePlaces : itemPlaces,
        listName,
    );

    useShareSetAction(navigation, useSavedItems('layout').length + basePlaces.length > 0);
    useEffect(() => {
        refresh().catch((error) => error.isRetryable || showFailure(error));
    }, []);

    const sections = (
        <SectionTabs
            label={t('screens.Favourites')}
            options={SECTIONS.map((value) => ({ value, title: t(`saved.sections.${value}`) }))}
            value={section}
            onChange={(chosen) => navigation.setParams({ section: chosen })}
        />
    );
    const filters = (itemTypes.length > 1 || chips) && (
        <>
            {itemTypes.length > 1 && (
                <ChipRow
                    label={t('saved.kind')}
                    options={itemTypes.map((value) => ({
                        value,
                        title: t(`library.shelves.${value}`),
                    }))}
                    value={itemType}
                    onChange={setWantedType}
                />
            )}
            {chips && <ChipRow {...chips} />}
        </>
    );

    if (section === 'bases') {
        return (
            <ScreenFrame scroll={false} header={sections}>
                {filters && <View style={styles.filters}>{filters}</View>}
                <MyBases matches={matches} />
            </ScreenFrame>
        );
    }
    const empty = (
        <Placeholder
            icon={EMPTY_ICON[section]}
            title={t(`saved.empty.${section}`)}
            line={t(`saved.emptyLine.${section}`)}
            action={{ title: t('favourites.browse'), onPress: navigation.goBack }}
        />
    );
    return (
        <ScreenFrame scroll={false} header={sections}>
            <SavedItems
                key={`${listName} ${chips?.value}`}
                itemType={itemType}
                entries={entries.filter(({ item }) => matches(item))}
                header={filters}
                empty={empty}
                onRefresh={() => refresh().catch(showFailure)}
            />
        </ScreenFrame>
    );
}

const styles = StyleSheet.create({
    filters: {
        width: '100%',
        maxWidth: GRID_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: GAP.medium,
        paddingTop: GAP.small + GAP.tiny,
    },
});
