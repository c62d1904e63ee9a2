import { create } from 'zustand';

import { describeError } from '../i18n/describeError';

/** The one short message on screen, if any. */
export const useToast = create(() => ({ toast: null }));

export const showToast = (text, tone = 'slate') => useToast.setState({ toast: { text, tone } });
export const showFailure = (error) => showToast(describeError(error), 'red');
export const hideToast = () => useToast.setState({ toast: null });
