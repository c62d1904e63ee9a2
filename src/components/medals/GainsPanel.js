import { useWords } from '../../hooks/useWords';
import AppText from '../ui/AppText';
import FactRow from '../ui/FactRow';
import Panel from '../ui/Panel';

export default function GainsPanel({ oneMoreStar, onePlaceHigher, nextLeague }) {
    const { t, terms } = useWords();
    const gain = (count, whenNone) =>
        count === null
            ? { value: whenNone }
            : { value: t('medals.mine.gain', { count }), tone: 'green' };

    return (
        <Panel title={t('medals.mine.more')}>
            <FactRow
                label={t('medals.mine.oneMoreStar')}
                {...gain(oneMoreStar, t('medals.mine.fullAlready'))}
            />
            <FactRow
                label={t('medals.mine.onePlaceHigher')}
                {...gain(onePlaceHigher, t('medals.mine.firstAlready'))}
            />
            {nextLeague ? (
                <FactRow
                    label={t('medals.mine.nextLeague', {
                        league: terms.warLeague(nextLeague.league.id, nextLeague.league.name),
                    })}
                    value={t('plans.medals', { count: nextLeague.medals })}
                />
            ) : (
                <AppText size="small" tone="soft">
                    {t('medals.mine.topLeague')}
                </AppText>
            )}
        </Panel>
    );
}
