// One cell of the member table. It is memoised, since sorting redraws 200 of them otherwise.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFigures } from '../../hooks/useFigures';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';

function MemberFigure({ figure, value, isSortedBy }) {
    const { t, format } = useWords();
    const { title, icon, tone } = useFigures()(figure);
    const written = value === null ? null : format.number(value);
    return (
        <View
            role="img"
            aria-label={t('stats.figure', { name: title, value: written ?? t('stats.unknown') })}
            style={[styles.cell, figure === 'leagueStars' && styles.narrow]}
        >
            <Glyph name={icon} size={14} tone={tone} />
            <AppText size="small" bold={isSortedBy} tone={isSortedBy ? undefined : 'soft'}>
                {written ?? '–'}
            </AppText>
        </View>
    );
}

export default memo(MemberFigure);

const styles = StyleSheet.create({
    cell: { flex: 5, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP.tiny },
    narrow: { flex: 3 },
});
