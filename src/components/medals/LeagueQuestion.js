// Asks which league was played, where the game's word cannot be taken for it.
import { leagueRow } from '../../../core/medals/leagues.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import ChoiceTiles from '../ui/ChoiceTiles';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import LeagueField from './LeagueField';

export default function LeagueQuestion({ doubt, reported, league, onChange }) {
    const { t, terms } = useWords();
    const tables = useTables();
    if (!doubt) return null;

    const field = { value: league, onChange: (playedLeague) => onChange({ playedLeague }) };
    const optionOf = ({ id, name }) => ({ value: id, title: terms.warLeague(id, name) });
    return (
        <Panel>
            {!league && <Notice tone="amber" text={t(`medals.tag.doubts.${doubt.reason}`)} />}
            {doubt.movedFrom ? (
                <ChoiceTiles
                    label={t('week.playedLeague')}
                    options={[...doubt.movedFrom, leagueRow(reported, tables)].map(optionOf)}
                    {...field}
                />
            ) : (
                <LeagueField {...field} />
            )}
        </Panel>
    );
}
