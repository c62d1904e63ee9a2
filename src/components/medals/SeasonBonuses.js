// A season's bonuses. No figure is given until its league and its bonus count are known.
import { guaranteedBonuses } from '../../../core/medals/payout.js';
import { numbersFrom } from '../../../core/war/rules.js';
import { LEAGUE_SHEETS, MOST_GUARANTEED } from '../../../core/war/sheetKind.js';
import { leagueOnSheet } from '../../../core/war/sheets.js';
import { useLeagueSheet } from '../../hooks/useLeagueSheet';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import OtherVersionNotice from '../records/OtherVersionNotice';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import SelectField from '../ui/SelectField';
import LeagueQuestion from './LeagueQuestion';
import SeasonPayout from './SeasonPayout';

export default function SeasonBonuses({ reading, season, onCopySeason }) {
    const { t, format } = useWords();
    const tables = useTables();
    const [sheet, change] = useLeagueSheet(reading.clan.tag, season);
    const { league, doubt } = leagueOnSheet(season, sheet, tables);
    const { warSize } = season;
    const isSizeUnknown =
        Boolean(league) && guaranteedBonuses({ league, warSize }, tables) === null;
    const isAnswered = Boolean(league) && (!isSizeUnknown || sheet.guaranteed !== null);

    return (
        <>
            <OtherVersionNotice kind={LEAGUE_SHEETS} record={sheet} />
            <LeagueQuestion
                doubt={doubt}
                reported={season.leagueId}
                league={league}
                onChange={change}
            />
            {isSizeUnknown && (
                <Panel>
                    <Notice tone="amber" text={t('medals.tag.sizeDiffers', { size: warSize })} />
                    <SelectField
                        label={t('week.guaranteed')}
                        options={numbersFrom(0, MOST_GUARANTEED).map((value) => ({
                            value,
                            title: format.number(value),
                        }))}
                        value={sheet.guaranteed}
                        onChange={(guaranteed) => change({ guaranteed })}
                    />
                </Panel>
            )}
            {isAnswered && (
                <SeasonPayout
                    reading={reading}
                    season={season}
                    league={league}
                    sheet={sheet}
                    onChange={change}
                    onCopySeason={onCopySeason}
                />
            )}
        </>
    );
}
