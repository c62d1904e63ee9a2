// A roster typed or pasted, with how it was read shown before it is added.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '../../../core/RuleError.js';
import { ROSTER_TEXT_LIMIT, mergeRoster, readMembers } from '../../../core/medals/roster.js';
import { FULL_STARS } from '../../../core/medals/rules.js';
import { useWords } from '../../hooks/useWords';
import { keepDraft, readDraft } from '../../store/drafts';
import { GAP } from '../../theme';
import ActionButton from '../ui/ActionButton';
import BottomSheet from '../ui/BottomSheet';
import FactRow from '../ui/FactRow';
import PasteField from '../ui/PasteField';

const DRAFT = 'medalsRoster';

export default function AddMembersSheet({ roster, onEdit, onClose }) {
    const { t } = useWords();
    const [text, setText] = useState(() => readDraft(DRAFT) ?? '');
    // Half a line is no mistake while it is being typed.
    const [showsError, setShowsError] = useState(false);
    const { value, error } = attempt(() => {
        const members = readMembers(text);
        return { members, merged: mergeRoster(roster, members) };
    });

    function type(next) {
        setShowsError(next.length > text.length + 1);
        setText(next);
    }
    function closeKeeping(draft) {
        keepDraft(DRAFT, draft.slice(0, ROSTER_TEXT_LIMIT));
        onClose();
    }
    function add() {
        if (error) return setShowsError(true);
        onEdit({ roster: value.merged });
        closeKeeping('');
    }

    const count = value?.members.length;
    const addButton = (
        <ActionButton
            title={value ? t('medals.roster.addCount', { count }) : t('common.add')}
            onPress={add}
        />
    );
    return (
        <BottomSheet
            tall
            scroll
            footer={addButton}
            title={t('medals.roster.add')}
            onClose={() => closeKeeping(text)}
        >
            <PasteField
                label={t('medals.roster.text')}
                hint={t('medals.roster.textHint', { full: FULL_STARS })}
                placeholder={'Ada 12\nBo 7'}
                value={text}
                error={showsError ? error : undefined}
                onChangeText={type}
            />
            {value && (
                <View role="group" aria-label={t('medals.roster.preview')} style={styles.read}>
                    {value.members.map(({ name, stars }, index) => (
                        <FactRow
                            key={index}
                            label={name}
                            value={t('medals.starCount', { count: stars })}
                        />
                    ))}
                </View>
            )}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({ read: { gap: GAP.tiny } });
