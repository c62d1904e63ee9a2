import HistoryPanel from '../../components/stats/HistoryPanel';
import PlayerFigures from '../../components/stats/PlayerFigures';
import ProfileFrame from '../../components/stats/ProfileFrame';
import ProfileHead from '../../components/stats/ProfileHead';
import TagRow from '../../components/stats/TagRow';
import Panel from '../../components/ui/Panel';
import ThisIsMe from '../../components/villages/ThisIsMe';
import { useWords } from '../../hooks/useWords';

export default function PlayerScreen({ route }) {
    const { terms } = useWords();
    // A league newer than our terms keeps the name that the game gave it.
    const factsOf = ({ townHallLevel, league }) => [
        terms.level('main', townHallLevel),
        league && terms.rankedLeague(league.id, league.name),
    ];

    return (
        <ProfileFrame kind="player" tag={route.params.tag}>
            {(player) => (
                <>
                    <ProfileHead profile={player} facts={factsOf(player)} />
                    <PlayerFigures player={player} />
                    <ThisIsMe player={player} />
                    <HistoryPanel profile={player} />
                    {player.clan && (
                        <Panel>
                            <TagRow kind="clan" {...player.clan} />
                        </Panel>
                    )}
                </>
            )}
        </ProfileFrame>
    );
}
