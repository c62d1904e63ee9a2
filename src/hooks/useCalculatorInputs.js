// The two places that a calculator's inputs come from. Each gives the `typed` inputs, which lie over
// the calculator's defaults, and `changeTyped(partOf)`, which adds `partOf(typed)` to them.
import { useCallback, useMemo, useState } from 'react';

import { PLANS } from '../../core/plans/planKind.js';
import { isBare } from '../../core/villages/villageKind.js';
import { keepDraft, readDraft, useDrafts, villageDraftName } from '../store/drafts';
import { useProfile } from '../store/session';
import { useRecord } from './useRecords';
import { useActiveVillage, useVillages } from './useVillages';

/**
 * What was typed outside a saved plan, and the `plan` last saved from it. A village that is only a
 * hall uses the tool's plain draft, and takes it along when it becomes more.
 */
export function useDraft(tool, perVillage) {
    const village = useActiveVillage();
    const isPlainInUse = useVillages().some(isBare);
    const hasOwn = perVillage && village && !isBare(village);
    const name = hasOwn ? villageDraftName(tool, village.id) : tool;
    const inherited = hasOwn && !isPlainInUse ? tool : name;

    const draft = useDrafts(({ drafts }) => drafts[name] ?? drafts[inherited]);
    const typed = useMemo(() => {
        const { planId, ...inputs } = draft ?? {};
        return inputs;
    }, [draft]);
    const changeTyped = useCallback(
        (partOf) => {
            const own = readDraft(name);
            const before = own ?? readDraft(inherited);
            keepDraft(name, { ...before, ...partOf(before) });
            if (!own && inherited !== name) keepDraft(inherited, undefined);
        },
        [name, inherited],
    );
    const plan = useRecord(PLANS, draft?.planId);
    return {
        typed,
        changeTyped,
        plan,
        savedInputs: plan?.inputs,
        onSaved: ({ id }) => changeTyped(() => ({ planId: id })),
    };
}

/**
 * The plan that a screen was opened on. `opened` follows the stored `plan` until the player types,
 * and from then on is the version that the changes were made to.
 */
export function useOpenedPlan(openedId) {
    const playerId = useProfile()?.id;
    const unedited = (id) => ({ id, playerId, openedId });
    const [edit, setEdit] = useState(unedited(openedId));
    if (edit.openedId !== openedId) setEdit(unedited(openedId));
    // A guest's changes join the account, and an account's leave with it.
    else if (edit.playerId !== playerId) {
        setEdit(edit.playerId ? unedited(openedId) : { ...edit, playerId });
    }

    const plan = useRecord(PLANS, edit.id);
    const opened = edit.opened ?? plan;
    const changeTyped = useCallback(
        (partOf) =>
            setEdit((now) => {
                const before = now.typed ?? opened.inputs;
                return {
                    ...now,
                    opened: now.opened ?? opened,
                    typed: { ...before, ...partOf(before) },
                };
            }),
        [opened],
    );
    return {
        typed: edit.typed ?? opened?.inputs,
        changeTyped,
        plan,
        opened,
        savedInputs: opened?.inputs,
        onSaved: ({ id }) => setEdit(unedited(id)),
        onRenamed: ({ name }) =>
            setEdit((now) => ({ ...now, opened: now.opened && { ...now.opened, name } })),
    };
}
