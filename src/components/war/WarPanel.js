// A clan's current war, ordinary or league: its score, who is still to attack, and its reminder.
import { isWarOn } from '../../../core/war/rules.js';
import { useFreshReminders } from '../../hooks/useFreshReminders';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import WarReminderToggle from '../reminders/WarReminderToggle';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import FactRow from '../ui/FactRow';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import ToggleRow from '../ui/ToggleRow';
import StillToAttack from './StillToAttack';
import WarScore from './WarScore';

export default function WarPanel({ clan: { tag, war, warProblem, isSearching }, children }) {
    const { t, terms, format } = useWords();
    const now = useNow();
    useFreshReminders(war);
    const searching = isSearching && <Notice icon="search" text={t('war.searching')} />;

    if (!war) {
        const isPrivate = warProblem?.code === 'warLogPrivate';
        return (
            <Panel title={t('war.title')}>
                {searching}
                {!warProblem && !isSearching && <AppText tone="soft">{t('war.none')}</AppText>}
                {warProblem && (
                    <Notice
                        tone="amber"
                        {...(isPrivate
                            ? { icon: 'lock-closed', text: t('war.privateLog') }
                            : { error: warProblem })}
                    />
                )}
                {isPrivate && <ToggleRow disabled label={t('war.remindMe')} value={false} />}
                {children}
            </Panel>
        );
    }

    const isOn = isWarOn(war, now);
    const isPreparing = isOn && war.state === 'preparation';
    const timeLeft = isOn ? format.duration((Date.parse(war.endTime) - now) / 1000) : null;
    // A profile that an older server kept has no line-ups.
    const { members = [] } = war.clan;
    const phase = isOn ? (
        <Badge
            tone={isPreparing ? 'blue' : 'red'}
            text={terms.word(isPreparing ? 'preparationDay' : 'battleDay')}
        />
    ) : (
        <Badge text={t('war.over')} />
    );

    return (
        <Panel
            title={war.round ? t('war.round', { round: war.round }) : t('war.title')}
            aside={phase}
        >
            {searching}
            <WarScore sides={[war.clan, war.opponent]} />
            {isPreparing && (
                <FactRow label={t('war.starts')} value={format.dateTime(war.startTime)} />
            )}
            <FactRow
                label={t(isOn ? 'war.ends' : 'war.endedAt')}
                value={format.dateTime(war.endTime)}
            />
            {isOn && <FactRow label={t('war.left')} value={timeLeft} />}
            {war.state !== 'preparation' && members.length > 0 && (
                <StillToAttack members={members} timeLeft={timeLeft} />
            )}
            {children}
            {isOn && <WarReminderToggle clanTag={tag} war={war} />}
        </Panel>
    );
}
