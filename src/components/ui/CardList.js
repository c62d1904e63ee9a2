// A virtualised list of cards, in as many columns as fit. Use it in a ScreenFrame with no scroll.
import { useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../../hooks/useIsWide';
import { useTheme } from '../../hooks/useTheme';
import { GAP, GRID_WIDTH, READING_COLUMN } from '../../theme';

const GUTTER = GAP.small + GAP.tiny;
// Tablets get bigger cards as well as more of them.
const LEAST_ON_TABLET = 210;

/** A card is at least `minCardWidth` wide, more with large text. Without it there is one column. */
function useColumns(minCardWidth) {
    const { width, fontScale } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const room = Math.min(GRID_WIDTH, width - left - right) - 2 * GAP.medium + GUTTER;
    const least = Math.max(
        minCardWidth * Math.max(1, fontScale),
        useIsWide() ? LEAST_ON_TABLET : 0,
    );
    const columns = Math.max(1, Math.floor(room / (least + GUTTER)));
    return minCardWidth ? { columns, cardWidth: room / columns - GUTTER } : { columns: 1 };
}

export default function CardList({
    items,
    renderCard,
    keyOf = (item) => item.id,
    minCardWidth,
    header,
    empty,
    footer,
    onRefresh,
    ...props
}) {
    const theme = useTheme();
    const { columns, cardWidth } = useColumns(minCardWidth);
    const [isRefreshing, setRefreshing] = useState(false);

    async function refresh() {
        setRefreshing(true);
        await onRefresh();
        setRefreshing(false);
    }
    const pullToRefresh = onRefresh && (
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={theme.inkSoft} />
    );

    return (
        <FlatList
            key={columns}
            data={items}
            numColumns={columns}
            keyExtractor={keyOf}
            renderItem={({ item }) => (
                <View
                    style={[styles.cell, columns > 1 && [styles.inGrid, { maxWidth: cardWidth }]]}
                >
                    {renderCard(item)}
                </View>
            )}
            columnWrapperStyle={columns > 1 ? styles.row : undefined}
            contentContainerStyle={[styles.content, minCardWidth && styles.grid]}
            ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
            ListEmptyComponent={empty}
            ListFooterComponent={footer}
            refreshControl={pullToRefresh}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            initialNumToRender={6}
            windowSize={7}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { ...READING_COLUMN, flexGrow: 1, paddingHorizontal: GAP.medium, paddingTop: GUTTER },
    grid: { maxWidth: GRID_WIDTH },
    header: { gap: GAP.small, marginBottom: GUTTER },
    row: { gap: GUTTER },
    cell: { marginBottom: GUTTER },
    inGrid: { flex: 1 },
});
