// Which clan is shown, and where it stands.
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';

export default function WeekHead({ reading, busy, onRefresh, onChangeClan }) {
    const { t } = useWords();
    const { clan, season, isSearching } = reading;

    function describeSeason() {
        if (!season) return [t(isSearching ? 'week.searching' : 'week.noLeague')];
        if (!season.position) return [t('medals.tag.preparing')];
        return [
            season.isComplete
                ? t('medals.tag.complete')
                : t('medals.tag.round', { round: season.round, rounds: season.roundCount }),
            t('medals.tag.place', { position: season.position, clans: season.standings.length }),
        ];
    }

    return (
        <Row gap={0}>
            <View style={styles.words}>
                <AppText size="heading" role="heading" aria-level={2}>
                    {clan.name}
                </AppText>
                <AppText size="small" tone="soft">
                    {describeSeason().join(' · ')}
                </AppText>
            </View>
            <IconAction
                icon="refresh"
                tone="violet"
                label={t('medals.tag.refresh')}
                aria-busy={busy}
                disabled={busy}
                onPress={onRefresh}
            />
            <IconAction
                icon="search"
                tone="violet"
                label={t('week.otherClan')}
                onPress={onChangeClan}
            />
        </Row>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
