// One cell of the member table. The sorted figure reaches its value alone, past the 50 rows.
import { createContext, memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

export const SortedFigure = createContext(null);

const SteadyText = memo(AppText);

function Value({ figure, text }) {
    const isSortedBy = useContext(SortedFigure) === figure;
    return (
        <SteadyText size="small" bold={isSortedBy} tone={isSortedBy ? undefined : 'soft'}>
            {text}
        </SteadyText>
    );
}

/** `column` is a figure as useFigures describes it. */
export default function MemberFigure({ column: { value: figure, icon, tone }, text, label }) {
    return (
        <View
            role="img"
            aria-label={label}
            style={[styles.cell, figure === 'leagueStars' && styles.narrow]}
        >
            <Glyph name={icon} size={14} tone={tone} />
            <Value figure={figure} text={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 5, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.tiny },
    narrow: { flex: 3 },
});
