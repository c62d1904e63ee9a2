// From a clan tag: what the game says of the clan's league, which fills in the other two tabs.
import { viewReading } from '../../../core/medals/worksheet.js';
import { useTables } from '../../hooks/useTables';
import { useWords } from '../../hooks/useWords';
import { describeError } from '../../i18n/describeError';
import ActionButton from '../ui/ActionButton';
import Notice from '../ui/Notice';
import Spinner from '../ui/Spinner';
import ClanSuggestions from './ClanSuggestions';
import ClanSummary from './ClanSummary';
import ClanTagForm from './ClanTagForm';
import OutlookCard from './OutlookCard';
import StandingsPanel from './StandingsPanel';

export default function ClanReading({ inputs, query, reading, lookUp, choose, onHandOut }) {
    const { t } = useWords();
    const tables = useTables();
    const { error, isFetching } = query;

    function renderNothingRead() {
        if (isFetching) return <Spinner />;
        if (!error) return <ClanSuggestions onLookUp={lookUp} />;
        return (
            <>
                <Notice error={error} />
                {!error.isMissing && <Notice text={t('medals.tag.byHand')} />}
            </>
        );
    }

    function renderReading() {
        const view = viewReading(reading, inputs, tables);
        const { season, league } = view;
        const fillIn = {
            title: t('medals.tag.fillIn'),
            onPress: () => choose({}, { force: true }),
        };
        return (
            <>
                {error && (
                    <Notice
                        tone="amber"
                        icon="cloud-offline"
                        text={`${describeError(error)} ${t('common.showingSaved')}`}
                    />
                )}
                {!inputs.followsGame && <Notice text={t('medals.tag.editsKept')} action={fillIn} />}
                {season && (
                    <OutlookCard
                        season={season}
                        league={league}
                        isLive={season === reading.season}
                        ownTag={inputs.ownTag}
                    />
                )}
                <ClanSummary reading={reading} view={view} inputs={inputs} onChoose={choose} />
                <ActionButton
                    kind={season ? 'primary' : 'secondary'}
                    icon="gift"
                    title={t('medals.tag.handOut')}
                    onPress={onHandOut}
                />
                {season?.position && (
                    <StandingsPanel season={season} league={league} clanTag={reading.clan.tag} />
                )}
            </>
        );
    }

    return (
        <>
            <ClanTagForm
                key={inputs.clanTag}
                clanTag={inputs.clanTag}
                hasReading={Boolean(reading)}
                busy={isFetching}
                onLookUp={lookUp}
            />
            {reading ? renderReading() : renderNothingRead()}
        </>
    );
}
