import HistoryPanel from '../../components/stats/HistoryPanel';
import MemberTable from '../../components/stats/MemberTable';
import ProfileFrame from '../../components/stats/ProfileFrame';
import ProfileHead from '../../components/stats/ProfileHead';
import ActionButton from '../../components/ui/ActionButton';
import WarPanel from '../../components/war/WarPanel';
import { SCREEN } from '../../constants/screens';
import { useWords } from '../../hooks/useWords';

export default function ClanScreen({ route, navigation }) {
    const { t, terms } = useWords();
    const factsOf = ({ memberCount, warLeague }) => [
        t('stats.members', { count: memberCount }),
        warLeague && terms.warLeague(warLeague.id, warLeague.name),
    ];

    return (
        <ProfileFrame kind="clan" tag={route.params.tag}>
            {(clan) => (
                <>
                    <ProfileHead profile={clan} facts={factsOf(clan)} />
                    <WarPanel clan={clan}>
                        <ActionButton
                            kind="secondary"
                            icon="medal"
                            title={t('week.open')}
                            onPress={() =>
                                navigation.push(SCREEN.leagueMedals, { clan: clan.tag.slice(1) })
                            }
                        />
                    </WarPanel>
                    <MemberTable clan={clan} />
                    <HistoryPanel profile={clan} />
                </>
            )}
        </ProfileFrame>
    );
}
