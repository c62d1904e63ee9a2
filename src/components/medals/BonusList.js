// Every member's medals, with a gift to tap for each bonus.
import { View } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { toggleBonus } from '../../../core/medals/payout.js';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import { useWords } from '../../hooks/useWords';
import { showFailure } from '../../store/toasts';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import MemberRow from './MemberRow';

export default function BonusList({ payout, noteOn, onEdit, onOpen }) {
    const { t } = useWords();
    const toggle = useSteadyHandler((id) => {
        const { value: bonusIds, error } = attempt(() => toggleBonus(payout, id));
        if (error) showFailure(error);
        else onEdit({ bonusIds });
    });
    const { members, givenIds, available } = payout;

    return (
        <>
            <Row aria-live="polite">
                <Badge
                    icon="gift"
                    tone={givenIds.length < available ? 'amber' : 'violet'}
                    text={t('medals.roster.given', { given: givenIds.length, available })}
                />
            </Row>
            <View role="list">
                {members.map(({ lastBonus, ...member }) => (
                    <MemberRow
                        key={member.id}
                        {...member}
                        note={noteOn?.({ ...member, lastBonus })}
                        onOpen={onOpen}
                        onToggleBonus={toggle}
                    />
                ))}
            </View>
        </>
    );
}
