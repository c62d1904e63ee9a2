// The next round's line-up, as the changes to make where the game already holds one.
import { changesFrom } from '../../../core/war/rotation.js';
import { useWords } from '../../hooks/useWords';
import { lineUpMessage } from '../../i18n/describePayout';
import AppText from '../ui/AppText';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import MessageButton from '../war/MessageButton';

const namesOf = (members) => members.map(({ name }) => name).join(', ');

export default function NextLineUp({ plan, preparedIds, warSize }) {
    const words = useWords();
    const { t } = words;
    const [next] = plan.lineUps;
    const shortRounds = plan.lineUps.filter(({ members }) => members.length < warSize);

    const renderNames = (title, tone, members) =>
        members.length > 0 && (
            <AppText size="small">
                <AppText size="small" bold tone={tone}>{`${title} `}</AppText>
                {namesOf(members)}
            </AppText>
        );
    function renderChanges({ joining, leaving }) {
        if (joining.length + leaving.length === 0) {
            return <Notice tone="green" text={t('week.plan.noChanges')} />;
        }
        return (
            <>
                {renderNames(t('week.plan.joining'), 'green', joining)}
                {renderNames(t('week.plan.leaving'), 'red', leaving)}
            </>
        );
    }

    return (
        <Panel title={t('week.round', { round: next.round })}>
            {preparedIds
                ? renderChanges(changesFrom(preparedIds, plan))
                : renderNames(t('week.plan.joining'), 'green', next.members)}
            {shortRounds.length > 0 && (
                <Notice
                    tone="amber"
                    text={t('week.plan.short', {
                        size: warSize,
                        rounds: shortRounds.map(({ round }) => round).join(', '),
                    })}
                />
            )}
            {next.members.length > 0 && (
                <MessageButton
                    title={t('week.plan.copy')}
                    compose={() => lineUpMessage(plan, words)}
                />
            )}
        </Panel>
    );
}
