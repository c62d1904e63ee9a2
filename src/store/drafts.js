import { createDeviceStore } from './createDeviceStore';

/** What was last typed into each tool, by name, so that leaving a screen loses nothing. */
export const useDrafts = createDeviceStore('drafts', { drafts: {} });

export const readDraft = (name) => useDrafts.getState().drafts[name];

export const keepDraft = (name, draft) =>
    useDrafts.setState(({ drafts }) => ({ drafts: { ...drafts, [name]: draft } }));

export const forgetDrafts = () => useDrafts.setState({ drafts: {} });
