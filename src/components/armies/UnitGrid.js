// Lays units out in as many equal columns as leave room for the longest word of their `names`.
import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { GAP, READING_WIDTH } from '../../theme';

const GUTTER = 6;

export const longestWordOf = (name) => Math.max(...name.split(/[\s-]/).map(({ length }) => length));

/** In ems, and roughly: Yoga has no min-content to say it exactly. Cyrillic runs wider. */
const leastWidthOf = (name) => longestWordOf(name) * (/[а-я]/.test(name) ? 0.6 : 0.53);

/**
 * A cell is `least` wide or more, and needs `beside` points more than its longest word, which is set
 * in `fontSizeOf(name)`. The grid stands in a column up to `within` wide, `inset` from its padding.
 */
export default function UnitGrid({
    names,
    fontSizeOf,
    beside,
    least,
    within = READING_WIDTH,
    inset = 0,
    children,
    ...props
}) {
    const { width, fontScale } = useWindowDimensions();
    const room = Math.min(width, within) - 2 * (GAP.medium + inset) + GUTTER;
    const widths = names.map((name) => beside + leastWidthOf(name) * fontSizeOf(name) * fontScale);
    const columns = Math.max(1, Math.floor(room / (Math.max(least, ...widths) + GUTTER)));
    // A hair under the even share, since rounding up would drop the last cell of each row.
    const cell = [styles.cell, { width: `${99.9 / columns}%` }];

    return (
        <View style={styles.grid} {...props}>
            {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER / 2 },
    cell: { padding: GUTTER / 2 },
});
