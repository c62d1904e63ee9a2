// The season's medals as they stand, between the least and the most that they can come to.
import { View } from 'react-native';

import { medalRange } from '../../../core/medals/forecast.js';
import { FULL_STARS } from '../../../core/medals/rules.js';
import { CALCULATORS } from '../../constants/tools';
import { useTables } from '../../hooks/useTables';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import AnswerCard from '../ui/AnswerCard';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

function labelKey({ isComplete, position }, isLive) {
    if (isComplete) return 'medals.tag.final';
    if (!position) return 'medals.tag.notBegun';
    return isLive ? 'medals.tag.ifEndedNow' : 'medals.tag.whenRead';
}

export default function OutlookCard({ season, league, isLive, member }) {
    const { t, format } = useWords();
    const styles = useStyles();
    const { now, floor, ceiling } = medalRange(season, league, member, useTables());
    const { position, bestPosition, worstPosition, isComplete } = season;

    const renderBound = (title, medals, place) => (
        <View style={styles.bound}>
            <AppText size="caption" tone="onFill" bold>
                {title}
            </AppText>
            <AppText size="title" tone="onFill">
                {format.number(medals)}
            </AppText>
            <AppText size="caption" tone="onFill">
                {t('medals.positionNumber', { position: place })}
            </AppText>
        </View>
    );

    return (
        <AnswerCard
            tone={CALCULATORS.medals.tone}
            label={t(labelKey(season, isLive))}
            answer={
                position
                    ? t('plans.medals', { count: now })
                    : t('medals.tag.range', { low: floor, high: ceiling })
            }
            lines={[
                position && t('medals.tag.place', { position, clans: season.standings.length }),
                member
                    ? t('medals.tag.forMember', { name: member.name })
                    : t('medals.tag.forFullStars', { full: FULL_STARS }),
            ]}
        >
            {!isComplete && (
                <>
                    <Row even={90} style={styles.bounds}>
                        {renderBound(t('medals.tag.floor'), floor, worstPosition)}
                        {renderBound(t('medals.tag.ceiling'), ceiling, bestPosition)}
                    </Row>
                    <AppText size="caption" tone="onFill">
                        {t('medals.tag.bounds')}
                    </AppText>
                </>
            )}
        </AnswerCard>
    );
}

const useStyles = themedStyles((theme) => ({
    bounds: { marginTop: GAP.small, marginBottom: GAP.tiny },
    bound: {
        padding: GAP.small + GAP.tiny,
        borderRadius: CORNER.small,
        backgroundColor: theme.onFillShade,
    },
}));
