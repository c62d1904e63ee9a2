// What a card says under its picture. A cover has said the traits and the date already.
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LOOK, listedTime } from '../../constants/library';
import { useIsLow } from '../../hooks/useIsLow';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import CopyCount from '../library/CopyCount';
import NewMark from '../library/NewMark';
import AppText from '../ui/AppText';
import Row from '../ui/Row';
import OpenedMark from './OpenedMark';

export default function LayoutCardWords({ layout, large, showsLevel, copiedAt }) {
    const { t, terms, format } = useWords();
    const { village, level, category, listedOn, thumbUrl } = layout;
    // A low screen needs the room to show its first Copy.
    const isBrief = useIsLow() && !large && !showsLevel;
    const notes = [
        showsLevel && terms.level(village, level).replace(/ (?=\d)/, '\u00a0'),
        village === 'capital' && `${terms.capitalHall(level)} ${layout.hall}`,
        ...(thumbUrl ? layout.traits : []).map((trait) => t(`layouts.traits.${trait}`)),
    ].filter(Boolean);
    const date = copiedAt
        ? format.relative(copiedAt)
        : thumbUrl && listedOn && format.date(listedTime(layout));

    return (
        <View style={styles.words}>
            <AppText size={large ? 'body' : 'small'} bold numberOfLines={2}>
                {layout.title}
            </AppText>
            <AppText size="caption" tone="soft" numberOfLines={isBrief ? 1 : 3}>
                <AppText size="caption" bold tone={CATEGORY_LOOK[category]?.tone}>
                    {t(`layouts.categories.${category}`)}
                </AppText>
                {notes.map((note) => ` · ${note}`).join('')}
            </AppText>
            {large && Boolean(layout.note) && (
                <AppText size="small" numberOfLines={2}>
                    {layout.note}
                </AppText>
            )}
            <OpenedMark layout={layout} isBrief={!large} />
            <Row wrap spread gap={0} style={styles.figures}>
                <Row wrap gap={GAP.tiny} style={styles.count}>
                    <NewMark item={layout} />
                    <CopyCount item={layout} />
                </Row>
                {Boolean(date) && !isBrief && (
                    <AppText size="caption" tone="soft">
                        {date}
                    </AppText>
                )}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    words: { flexGrow: 1, paddingHorizontal: 10, paddingTop: GAP.small, paddingBottom: GAP.tiny },
    figures: { marginTop: 'auto' },
    count: { flexShrink: 1, marginRight: GAP.tiny },
});
