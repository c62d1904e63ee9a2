import { useWords } from '../../hooks/useWords';
import FactRow from '../ui/FactRow';
import Notice from '../ui/Notice';

/** `isLive` is false for a season that the game no longer shows. */
export default function SeasonFacts({ season, isLive }) {
    const { t, format } = useWords();
    const { id, round, roundCount, isComplete, unreadWars, warsWon, readAt } = season;
    const isCutShort = !isLive && !isComplete;

    function describeProgress() {
        if (isComplete) return t('medals.tag.complete');
        if (isCutShort) return t('medals.tag.incomplete');
        return round === 0
            ? t('medals.tag.preparing')
            : t('medals.tag.round', { round, rounds: roundCount });
    }

    return (
        <>
            <FactRow
                label={t(isLive ? 'medals.tag.season' : 'medals.tag.lastSeason')}
                value={`${id} · ${describeProgress()}`}
                tone={isCutShort ? 'amber' : undefined}
            />
            <FactRow label={t('medals.clan.warsWon')} value={format.number(warsWon)} />
            <FactRow label={t('medals.tag.readAt')} value={format.dateTime(readAt)} />
            {isCutShort && <Notice tone="amber" text={t('medals.tag.incompleteLine')} />}
            {unreadWars > 0 && (
                <Notice tone="amber" text={t('medals.tag.unread', { count: unreadWars })} />
            )}
        </>
    );
}
