import { createDeviceStore } from './createDeviceStore';

/** What was last typed into each tool, by name, so that leaving a screen loses nothing. */
export const useDrafts = createDeviceStore('drafts', { drafts: {} });

export const readDraft = (name) => useDrafts.getState().drafts[name];

/** An undefined `draft` is dropped. */
export const keepDraft = (name, draft) =>
    useDrafts.setState(({ drafts: { [name]: replaced, ...others } }) => ({
        drafts: draft === undefined ? others : { ...others, [name]: draft },
    }));

export const villageDraftName = (name, villageId) => `${name}@${villageId}`;

/** Lets a village's drafts follow it to a new id. */
export function moveVillageDrafts(fromId, toId) {
    for (const [key, draft] of Object.entries(useDrafts.getState().drafts)) {
        const [name, villageId] = key.split('@');
        if (villageId !== fromId) continue;
        keepDraft(key, undefined);
        keepDraft(villageDraftName(name, toId), draft);
    }
}

export const forgetDrafts = () => useDrafts.setState({ drafts: {} });
