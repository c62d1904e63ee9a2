import { View } from 'react-native';

import { leagueRow, movementAt } from '../../../core/medals/leagues.js';
import { STARS_PER_WIN } from '../../../core/war/rules.js';
import { useTables } from '../../hooks/useTables';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { CORNER, GAP } from '../../theme';
import AppText from '../ui/AppText';
import Glyph from '../ui/Glyph';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import MovementMark from './MovementMark';

export default function StandingsPanel({ season, league, clanTag }) {
    const { t, format } = useWords();
    const styles = useStyles();
    const tables = useTables();
    const row = league && leagueRow(league, tables);

    function renderClan({ tag, name, position, stars, destruction, warsWon }) {
        const isOurs = tag === clanTag;
        const facts = [
            t('medals.tag.wins', { count: warsWon }),
            t('medals.tag.destruction', { percent: destruction }),
        ];
        return (
            <Row key={tag} role="listitem" style={[styles.clan, isOurs && styles.ours]}>
                <AppText bold>{position}</AppText>
                <MovementMark movement={row && movementAt(row, position)} />
                <View style={styles.words}>
                    <AppText bold={isOurs}>{name}</AppText>
                    <AppText size="caption" tone="soft">
                        {facts.join(' · ')}
                    </AppText>
                </View>
                <Row
                    accessible
                    role="img"
                    aria-label={t('medals.starCount', { count: stars })}
                    gap={GAP.tiny}
                >
                    <AppText bold>{format.number(stars)}</AppText>
                    <Glyph name="star" size={14} tone="amber" />
                </Row>
            </Row>
        );
    }

    return (
        <Panel title={t('medals.tag.standings')}>
            <View role="list">{season.standings.map(renderClan)}</View>
            <AppText size="caption" tone="soft">
                {t('medals.tag.standingsHint', { bonus: STARS_PER_WIN })}
            </AppText>
        </Panel>
    );
}

const useStyles = themedStyles((theme) => ({
    clan: { marginHorizontal: -GAP.small, padding: GAP.small, borderRadius: CORNER.small },
    ours: { backgroundColor: theme.tones.amber.soft },
    words: { flex: 1 },
}));
