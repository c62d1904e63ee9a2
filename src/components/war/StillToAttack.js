// Who has attacks left: during the battle with a nudge to copy, and after it as those who missed.
import { forDiscord, forGameChat } from '../../../core/war/messages.js';
import { useWords } from '../../hooks/useWords';
import { GAP } from '../../theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import MessageButton from './MessageButton';

/** `timeLeft` is in words, and null once the war is over. */
export default function StillToAttack({ members, timeLeft }) {
    const { t } = useWords();
    const waiting = members.filter(({ attacksLeft }) => attacksLeft > 0);
    if (waiting.length === 0) return <Notice tone="green" text={t('war.allAttacked')} />;

    const nameOf = ({ name, attacksLeft }) => (attacksLeft > 1 ? `${name} ×${attacksLeft}` : name);
    function composeNudge() {
        const title = t('war.nudge', { time: timeLeft });
        const items = waiting.map(nameOf);
        return { chat: forGameChat([{ title, items }]), discord: forDiscord([title, ...items]) };
    }

    return (
        <>
            <AppText bold role="heading" aria-level={3}>
                {t(timeLeft ? 'war.waiting' : 'war.missed', { members: waiting.length })}
            </AppText>
            <Row wrap gap={GAP.tiny}>
                {waiting.map((member) => (
                    <Badge
                        key={member.tag}
                        tone={timeLeft ? 'amber' : 'red'}
                        text={`${member.position}. ${nameOf(member)}`}
                    />
                ))}
            </Row>
            {timeLeft && (
                <MessageButton
                    isQuick
                    icon="megaphone"
                    title={t('war.copyNudge')}
                    compose={composeNudge}
                />
            )}
        </>
    );
}
