// One of the player's bases: its words, its link, and what else can be done with it.
import { useEffect, useState } from 'react';

import { attempt } from '../../../core/RuleError.js';
import { OWN_BASES } from '../../../core/bases/ownBaseKind.js';
import { placeOfBase } from '../../../core/bases/placeOfBase.js';
import { titleFor } from '../../../core/bases/titleFor.js';
import { readLayoutLink } from '../../../core/links/layoutLink.js';
import { shareAddress } from '../../actions/copying';
import { deleteRecord, saveRecord } from '../../actions/records';
import NotFound from '../../components/app/NotFound';
import BaseFields from '../../components/bases/BaseFields';
import LinkFacts from '../../components/console/LinkFacts';
import CopyButton from '../../components/library/CopyButton';
import RecordMark from '../../components/records/RecordMark';
import ActionButton from '../../components/ui/ActionButton';
import ListRow from '../../components/ui/ListRow';
import Panel from '../../components/ui/Panel';
import PasteField from '../../components/ui/PasteField';
import ScreenFrame from '../../components/ui/ScreenFrame';
import { SCREEN } from '../../constants/screens';
import { useLeaveGuard } from '../../hooks/useConfirm';
import { useRecord } from '../../hooks/useRecords';
import { useWords } from '../../hooks/useWords';
import { offerUndo, showFailure, showToast } from '../../store/toasts';

export default function OwnBaseScreen({ navigation, route }) {
    const { t } = useWords();
    const stored = useRecord(OWN_BASES, route.params.id);
    // `opened` is the record as it was at the first keystroke. Saving against it keeps both sides
    // if another device has changed or deleted the base since.
    const [draft, setDraft] = useState(null);
    const [isLeaving, setLeaving] = useState(false);
    const base = draft?.opened ?? stored;

    useLeaveGuard(Boolean(draft));
    useEffect(() => {
        if (isLeaving) navigation.popTo(SCREEN.favourites, { section: 'bases' });
    }, [navigation, isLeaving]);

    if (!base) return isLeaving ? <ScreenFrame /> : <NotFound />;

    const form = { ...base, ...draft?.edits };
    const change = (part) => setDraft({ opened: base, edits: { ...draft?.edits, ...part } });
    const { value: link, error } = attempt(() => readLayoutLink(form.gameLink));
    const item = { title: titleFor(base), gameLink: base.gameLink };

    function save() {
        const fields = { id: base.id, gameLink: link.url, title: titleFor(form), note: form.note };
        const saving = attempt(() => saveRecord(OWN_BASES, fields, base));
        if (saving.error) return showFailure(saving.error);
        setDraft(null);
        navigation.setParams({ id: saving.value.id });
        if (!saving.value.copyOf) showToast(t('bases.kept'), 'green');
    }

    function remove() {
        offerUndo(t('bases.deleted', item), deleteRecord(OWN_BASES, base.id));
        setDraft(null);
        setLeaving(true);
    }

    const footer = draft ? (
        <ActionButton title={t('common.save')} disabled={!link} onPress={save} />
    ) : (
        <CopyButton itemType="layout" item={item} />
    );

    return (
        <ScreenFrame footer={footer}>
            <Panel>
                {link && <LinkFacts place={placeOfBase(form)} />}
                <RecordMark record={stored ?? base} />
                <BaseFields form={{ ...form, gameLink: link?.url }} change={change} />
                <PasteField
                    label={t('bases.layoutLink')}
                    error={error}
                    value={form.gameLink}
                    onChangeText={(gameLink) => change({ gameLink })}
                />
            </Panel>
            <Panel>
                {!draft && (
                    <>
                        <ListRow
                            icon="share-social-outline"
                            title={t('common.share')}
                            trailing={null}
                            onPress={() => shareAddress(item.title, item.gameLink)}
                        />
                        <ListRow
                            icon="cloud-upload-outline"
                            title={t('screens.Submit')}
                            onPress={() => navigation.navigate(SCREEN.submit, { baseId: base.id })}
                        />
                    </>
                )}
                <ListRow
                    icon="trash-outline"
                    tone="red"
                    title={t('common.delete')}
                    trailing={null}
                    onPress={remove}
                />
            </Panel>
        </ScreenFrame>
    );
}
