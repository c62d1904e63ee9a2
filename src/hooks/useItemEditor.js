// The life of a curator's form for one layout or army: load, edit, save and leave.
import { useRoute } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { saveAndRetire } from '../actions/curation';
import { libraryCalls } from '../api/library';
import { newId } from '../lib/ids';
import { offerUndo, showFailure, showToast } from '../store/toasts';
import { useShelfChange } from './useConsole';
import { useLeaveWhenSaved } from './useLeaveWhenSaved';
import { useWords } from './useWords';

const differences = (form, saved) =>
    Object.fromEntries(
        Object.entries(form).filter(
            ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name]),
        ),
    );

/**
 * Edits the item that the route's `id` names, or a new one. `toForm(item)` gives the form's values,
 * and a blank form for no item. `toFields(form)` gives what the server takes, or throws a RuleError.
 * Until `isReady`, show a QueryPlaceholder for `query`.
 */
export function useItemEditor(itemType, { toForm, toFields }) {
    const { t } = useWords();
    // A new item gets its id here, so that saving again after a lost answer adds no twin.
    const [ownId] = useState(newId);
    const openedId = useRoute().params?.id;
    const id = openedId ?? ownId;

    // Never refreshed unasked, or the save would carry a version that the curator did not see.
    const query = useQuery({
        queryKey: ['account', 'editing', itemType, id],
        queryFn: () => libraryCalls.read(itemType, id),
        enabled: Boolean(openedId),
        staleTime: Infinity,
        gcTime: 0,
    });
    const item = query.data;

    // Only what the curator changed is kept, so it can be laid over a newer version.
    const [edits, setEdits] = useState({});
    const saved = toForm(item);
    const form = { ...saved, ...edits };
    const isEdited = Object.keys(edits).length > 0;

    const saving = useShelfChange(itemType, {
        async mutationFn(state) {
            if (!item)
                return libraryCalls.create(itemType, { ...toFields(form), state, newId: id });
            const fields = isEdited ? toFields(form) : {};
            if (state === 'retired' && item.state === 'published') {
                return saveAndRetire(itemType, item, fields);
            }
            return libraryCalls.change(itemType, id, { ...fields, state, version: item.version });
        },
        onSuccess(answer) {
            const outcome = answer.state === item?.state ? 'same' : answer.state;
            const text = t(`console.saved.${outcome}`);
            if (answer.undo) offerUndo(text, answer.undo);
            else showToast(text, 'green');
        },
    });

    useLeaveWhenSaved({ isChanged: isEdited, isSaved: saving.isSuccess });

    return {
        query,
        item,
        form,
        isReady: !openedId || Boolean(item),
        error: saving.error,
        /** The last save's error, if it is about this field. */
        errorOf: (field) => (saving.error?.details?.field === field ? saving.error : undefined),
        /** The state that is being saved, while a save is under way. */
        savingAs: saving.isPending || saving.isSuccess ? saving.variables : null,
        save: (state) => saving.mutate(state),

        change(values) {
            setEdits((earlier) => differences({ ...earlier, ...values }, saved));
            if (saving.isError) saving.reset();
        },

        async loadNewer() {
            const { error } = await query.refetch();
            if (error) return showFailure(error);
            saving.reset();
            showToast(t('console.newerLoaded'));
        },
    };
}
