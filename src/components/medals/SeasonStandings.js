// The season's forecast, for any member or for one, and the group's table.
import { useState } from 'react';

import { leagueRow } from '../../../core/medals/leagues.js';
import { leagueOnSheet } from '../../../core/war/sheets.js';
import { useLeagueSheet } from '../../hooks/useLeagueSheet';
import { useTables } from '../../hooks/useTables';
import { useActiveVillage } from '../../hooks/useVillages';
import { useWords } from '../../hooks/useWords';
import { keepDraft, readDraft } from '../../store/drafts';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';
import SelectField from '../ui/SelectField';
import LeagueQuestion from './LeagueQuestion';
import OutlookCard from './OutlookCard';
import SeasonFacts from './SeasonFacts';
import StandingsPanel from './StandingsPanel';

const SHOWN_MEMBER = 'medalsMember';

export default function SeasonStandings({ reading, season }) {
    const { t, terms } = useWords();
    const tables = useTables();
    const [sheet, change] = useLeagueSheet(reading.clan.tag, season);
    const { league, doubt } = leagueOnSheet(season, sheet, tables);
    const isLive = season === reading.season;

    const memberOf = (tag) => season.members.find((member) => member.tag === tag);
    const [pickedTag, setPickedTag] = useState();
    const own =
        memberOf(useActiveVillage()?.tag) ??
        memberOf(readDraft(SHOWN_MEMBER) ?? readDraft('medals')?.ownTag);
    const member = pickedTag === undefined ? own : memberOf(pickedTag);

    function pickMember(tag) {
        setPickedTag(tag);
        keepDraft(SHOWN_MEMBER, tag);
    }
    const memberOptions = season.members.map(({ tag, name, stars }) => ({
        value: tag,
        title: name,
        detail: t('medals.starCount', { count: stars }),
    }));

    return (
        <>
            <LeagueQuestion
                doubt={doubt}
                reported={season.leagueId}
                league={league}
                onChange={change}
            />
            {league && (
                <OutlookCard season={season} league={league} isLive={isLive} member={member} />
            )}
            <Panel>
                {!doubt && (
                    <FactRow
                        label={t('medals.league')}
                        value={terms.warLeague(league, leagueRow(league, tables).name)}
                    />
                )}
                <SeasonFacts season={season} isLive={isLive} />
                {league && (
                    <SelectField
                        label={t('medals.tag.member')}
                        options={[
                            { value: '', title: t('medals.tag.anyMember') },
                            ...memberOptions,
                        ]}
                        value={member?.tag ?? ''}
                        onChange={pickMember}
                    />
                )}
            </Panel>
            {season.position && (
                <StandingsPanel season={season} league={league} clanTag={reading.clan.tag} />
            )}
        </>
    );
}
