import { create } from 'zustand';

import { describeError } from '../i18n/describeError';

/** The one short message on screen, if any. */
export const useToast = create(() => ({ toast: null }));

export const showToast = (text, tone = 'slate') => useToast.setState({ toast: { text, tone } });
export const showFailure = (error) => showToast(describeError(error), 'red');
/** Says what was removed or changed, with an Undo button that calls `undo`. */
export const offerUndo = (text, undo) =>
    useToast.setState({ toast: { text, tone: 'slate', undo } });
export const hideToast = () => useToast.setState({ toast: null });
