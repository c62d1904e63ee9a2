import { create } from 'zustand';

import { describeError } from '../i18n/describeError';

/** The one short message on screen, if any, and the open `sheets` that it must stand above. */
export const useToast = create(() => ({ toast: null, sheets: [] }));

export const showToast = (text, tone = 'slate') => useToast.setState({ toast: { text, tone } });
export const showFailure = (error) => showToast(describeError(error), 'red');
/** Says what was removed or changed, with an Undo button that calls `undo`. */
export const offerUndo = (text, undo) =>
    useToast.setState({ toast: { text, tone: 'slate', undo } });
/** Says something in a low voice, with a button that calls `dismiss` so that it is never said again. */
export const showHint = (text, dismiss) => useToast.setState({ toast: { text, dismiss } });
export const hideToast = () => useToast.setState({ toast: null });

export async function takeUndo() {
    const undo = useToast.getState().toast?.undo;
    hideToast();
    try {
        await undo?.();
    } catch (error) {
        showFailure(error);
    }
}

/** Moves toasts into a sheet that has opened. Gives the function that moves them back. */
export function raiseToastsTo(sheet) {
    useToast.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () =>
        useToast.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== sheet) }));
}
