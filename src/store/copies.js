import { createDeviceStore } from './createDeviceStore';

export const useCopies = createDeviceStore('copies', {
    // Those that the server has not heard of yet, each `{itemType, itemId, copiedAt}`.
    copies: [],
    // Recently copied, newest first, each `{itemType, itemId, item, isGone, copiedAt}`.
    recent: [],
    // "Did it open?" about the last copied layout, as `{itemId, gameLink, copiedAt}`.
    question: null,
    // The latest answers to it, each `{itemId, gameLink, didOpen, answeredAt, isSent}`.
    answers: [],
});
