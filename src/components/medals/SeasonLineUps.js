// Tomorrow: the running league's remaining rounds, or between leagues all those of the next.
import { leagueRow } from '../../../core/medals/leagues.js';
import { squadOfClan, squadOfSeason } from '../../../core/war/rotation.js';
import { LEAGUE_SHEETS } from '../../../core/war/sheetKind.js';
import { leagueOnSheet } from '../../../core/war/sheets.js';
import { useLeagueSheet } from '../../hooks/useLeagueSheet';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import OtherVersionNotice from '../records/OtherVersionNotice';
import RecordMark from '../records/RecordMark';
import Notice from '../ui/Notice';
import LeagueQuestion from './LeagueQuestion';
import RotationPlan from './RotationPlan';
import WarSizeField from './WarSizeField';

const USUAL_SIZE = 15;
// Until the first battle, the medals are reckoned for the middle of the table.
const USUAL_POSITION = 4;

export default function SeasonLineUps({ reading, season }) {
    const { t } = useWords();
    const tables = useTables();
    const { clan } = reading;
    const isAhead = !reading.season || season.round === season.roundCount;
    const running = isAhead ? null : season;
    const [sheet, change] = useLeagueSheet(clan.tag, season, { isAhead });
    const { league, doubt } = leagueOnSheet(running ?? clan, sheet, tables);
    const warSize = running?.warSize ?? sheet.warSize ?? season?.warSize ?? USUAL_SIZE;

    return (
        <>
            <OtherVersionNotice kind={LEAGUE_SHEETS} record={sheet} />
            {isAhead && <Notice text={t('week.nextLeague')} />}
            <LeagueQuestion
                doubt={doubt}
                reported={running?.leagueId}
                league={league}
                onChange={change}
            />
            {league && (
                <RotationPlan
                    squad={running ? squadOfSeason(running, clan) : squadOfClan(clan)}
                    choices={sheet}
                    result={{ league, position: running?.position ?? USUAL_POSITION, warSize }}
                    onChoose={change}
                >
                    {!running?.warSize && (
                        <WarSizeField
                            sizes={leagueRow(league, tables).sizes}
                            value={warSize}
                            onEdit={change}
                        />
                    )}
                    <RecordMark record={sheet} />
                </RotationPlan>
            )}
        </>
    );
}
