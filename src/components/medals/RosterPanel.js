// The typed roster: its members' medals, and the ways to change it.
import { useState } from 'react';

import { removeMember, replaceMember } from '../../../core/medals/roster.js';
import { NO_ROSTER } from '../../../core/medals/worksheet.js';
import { useWords } from '../../hooks/useWords';
import { payoutMessage } from '../../i18n/describePayout';
import { offerUndo } from '../../store/toasts';
import ActionButton from '../ui/ActionButton';
import AppText from '../ui/AppText';
import IconAction from '../ui/IconAction';
import Panel from '../ui/Panel';
import MessageButton from '../war/MessageButton';
import AddMembersSheet from './AddMembersSheet';
import BonusList from './BonusList';
import MemberSheet from './MemberSheet';

export default function RosterPanel({ inputs, payout, heading, onEdit }) {
    const words = useWords();
    const { t } = words;
    const [isAdding, setAdding] = useState(false);
    const [openId, setOpenId] = useState(null);
    const { roster, bonusIds, always, away } = inputs;
    const opened = roster.find(({ id }) => id === openId);
    const hasMembers = roster.length > 0;

    function remove(change, text) {
        onEdit(change);
        offerUndo(text, () => onEdit({ roster, bonusIds, always, away }));
    }
    const clearButton = (
        <IconAction
            icon="trash-outline"
            label={t('medals.roster.clear')}
            onPress={() => remove(NO_ROSTER, t('medals.roster.cleared'))}
        />
    );

    return (
        <Panel title={t('medals.roster.title')} aside={hasMembers && clearButton}>
            <AppText size="small" tone="soft">
                {t(hasMembers ? 'medals.roster.howTo' : 'medals.roster.empty')}
            </AppText>
            {hasMembers && <BonusList payout={payout} onEdit={onEdit} onOpen={setOpenId} />}
            {hasMembers && bonusIds && (
                <ActionButton
                    compact
                    kind="plain"
                    title={t('medals.roster.suggestAgain')}
                    onPress={() => onEdit({ bonusIds: null })}
                />
            )}
            {hasMembers && (
                <MessageButton
                    title={t('medals.roster.copy')}
                    compose={() => payoutMessage(payout, heading, words)}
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
                    onChange={(member) => onEdit(replaceMember(inputs, member))}
                    onRemove={() =>
                        remove(
                            removeMember(inputs, openId),
                            t('medals.roster.removed', { name: opened.name }),
                        )
                    }
                    onClose={() => setOpenId(null)}
                />
            )}
        </Panel>
    );
}
