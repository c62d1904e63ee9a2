import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { toggleBonus } from '../../../core/medals/payout.js';
import { replaceMember } from '../../../core/medals/roster.js';
import { copyText } from '../../actions/copying';
import { useConfirm } from '../../hooks/useConfirm';
import { useWords } from '../../hooks/useWords';
import { describeBonuses, describePayout } from '../../i18n/describePayout';
import { showFailure } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';
import Row from '../ui/Row';
import AddMembersSheet from './AddMembersSheet';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';

/** The same function on every render, so that a tap redraws only the rows that it changes. */
function useBonusToggle(payout, onEdit) {
    const latest = useRef(payout);
    useEffect(() => {
        latest.current = payout;
    });
    return useCallback(
        (id) => {
            const { value: bonusIds, error } = attempt(() => toggleBonus(latest.current, id));
            if (error) showFailure(error);
            else onEdit({ bonusIds });
        },
        [onEdit],
    );
}

export default function RosterPanel({
    inputs: { roster, bonusIds },
    payout,
    heading,
    onEdit,
    onLayout,
}) {
    const words = useWords();
    const { t } = words;
    const ask = useConfirm();
    const toggle = useBonusToggle(payout, onEdit);
    const [isAdding, setAdding] = useState(false);
    const [openId, setOpenId] = useState(null);
    const { members, givenIds, available } = payout;
    const opened = roster.find(({ id }) => id === openId);
    const hasMembers = members.length > 0;

    async function clear() {
        const question = { title: t('medals.roster.clearTitle'), yes: t('common.clear') };
        if (await ask(question)) onEdit({ roster: [], bonusIds: null });
    }
    const clearButton = (
        <IconAction icon="trash-outline" label={t('medals.roster.clear')} onPress={clear} />
    );

    return (
        <Panel
            title={t('medals.roster.title')}
            aside={hasMembers && clearButton}
            onLayout={onLayout}
        >
            {hasMembers && (
                <Row aria-live="polite">
                    <Badge
                        icon="gift"
                        tone={givenIds.length < available ? 'amber' : 'violet'}
                        text={t('medals.roster.given', { given: givenIds.length, available })}
                    />
                </Row>
            )}
            <AppText size="small" tone="soft">
                {t(hasMembers ? 'medals.roster.howTo' : 'medals.roster.empty')}
            </AppText>
            {hasMembers && (
                <View role="list">
                    {members.map((member) => (
                        <MemberRow
                            key={member.id}
                            {...member}
                            onOpen={setOpenId}
                            onToggleBonus={toggle}
                        />
                    ))}
                </View>
            )}
            {hasMembers && bonusIds && (
                <ActionButton
                    compact
                    kind="plain"
                    title={t('medals.roster.suggestAgain')}
                    onPress={() => onEdit({ bonusIds: null })}
                />
            )}
            {hasMembers && (
                <ActionButton
                    icon="copy"
                    title={t('medals.roster.copy')}
                    onPress={() => copyText(describePayout(payout, heading, words))}
                />
            )}
            {givenIds.length > 0 && (
                <ActionButton
                    kind="secondary"
                    icon="gift"
                    title={t('medals.roster.copyBonuses')}
                    onPress={() => copyText(describeBonuses(payout, words))}
                />
            )}
            <ActionButton
                kind="secondary"
                icon="person-add"
                title={t('medals.roster.add')}
                onPress={() => setAdding(true)}
            />
            {isAdding && (
                <AddMembersSheet roster={roster} onEdit={onEdit} onClose={() => setAdding(false)} />
            )}
            {opened && (
                <MemberSheet
                    member={opened}
                    onChange={(member) =>
                        onEdit(replaceMember({ roster, bonusIds }, openId, member))
                    }
                    onClose={() => setOpenId(null)}
                />
            )}
        </Panel>
    );
}
