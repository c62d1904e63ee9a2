// Which clan, league and season are shown, and whatever the player should know or choose about them.
import { leagueRow } from '../../../core/medals/leagues.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import SelectField from '../ui/SelectField';
import LeagueField from './LeagueField';
import SeasonFacts from './SeasonFacts';

export default function ClanSummary({ reading, view, inputs, onChoose }) {
    const { t, terms } = useWords();
    const { clan, lastSeason, isWarLogPrivate } = reading;
    const { season, league, doubt, movedFrom } = view;
    const row = leagueRow(league, useTables());
    const nameOf = ({ id, name }) => terms.warLeague(id, name);
    const seasonId = season?.id ?? null;

    const memberOptions = season && [
        { value: null, title: t('medals.tag.anyMember') },
        ...season.members.map(({ tag, name, stars }) => ({
            value: tag,
            title: name,
            detail: t('medals.starCount', { count: stars }),
        })),
    ];
    const switchSeason = (id) =>
        onChoose({ seasonId: id, playedLeague: null }, { force: !inputs.hasOwnRoster });

    return (
        <Panel title={clan.name}>
            {!reading.season && (
                <Notice
                    text={t(isWarLogPrivate ? 'errors.warLogPrivate' : 'medals.tag.notInLeague')}
                />
            )}
            {doubt ? (
                <>
                    <Notice
                        tone="amber"
                        text={t(`medals.tag.doubts.${doubt}`, {
                            league: movedFrom && nameOf(movedFrom),
                        })}
                    />
                    <LeagueField
                        value={league}
                        onChange={(playedLeague) => onChoose({ seasonId, playedLeague })}
                    />
                </>
            ) : (
                <FactRow label={t('medals.league')} value={nameOf(row)} />
            )}
            {!season && inputs.followsGame && (
                <AppText size="small" tone="soft">
                    {t('medals.tag.membersFilled', { count: clan.members.length })}
                </AppText>
            )}
            {(season ?? lastSeason) && (
                <SeasonFacts season={season ?? lastSeason} isLive={!lastSeason} />
            )}
            {season?.warSize && !row.sizes.includes(season.warSize) && (
                <Notice tone="amber" text={t('medals.tag.sizeDiffers', { size: season.warSize })} />
            )}
            {season && (
                <SelectField
                    label={t('medals.tag.member')}
                    options={memberOptions}
                    value={season.members.find(({ tag }) => tag === inputs.ownTag)?.tag ?? null}
                    onChange={(ownTag) => onChoose({ ownTag })}
                />
            )}
            {lastSeason && (
                <ActionButton
                    kind={season ? 'plain' : 'primary'}
                    title={t(season ? 'medals.tag.usePresent' : 'medals.tag.useLastSeason')}
                    onPress={() => switchSeason(season ? null : lastSeason.id)}
                />
            )}
        </Panel>
    );
}
