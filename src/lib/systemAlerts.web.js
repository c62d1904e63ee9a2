// The browser's own notifications, which some browsers lack.

const STATUS = { granted: 'granted', denied: 'denied', default: 'undetermined' };

export const readPermission = async () => STATUS[window.Notification?.permission] ?? 'unavailable';

export const askPermission = async () =>
    STATUS[await window.Notification?.requestPermission()] ?? 'unavailable';

/** A page cannot open the browser's settings. */
export const openSystemSettings = null;

export async function raiseAlert({ id, title, line }) {
    if ((await readPermission()) !== 'granted') return;
    // The tag makes one notification of those that two tabs raise.
    const options = { body: line, tag: id };
    // Phone browsers notify only through a service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    if (worker?.active) await worker.showNotification(title, options);
    else new Notification(title, options);
}
