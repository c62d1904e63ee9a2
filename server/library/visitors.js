import { DAY_MS } from '../../core/time.js';
import { HttpProblem } from '../http/HttpProblem.js';
import { networkOf } from '../http/network.js';

/** What a device did offline counts for its own time if it arrives within this time. */
export const LATE_MS = 7 * DAY_MS;

/**
 * Who is asking. `name` is the account's id, or for a guest the `device`: the random id that the
 * app made at install.
 */
export function visitorOf(request) {
    const installId = request.headers['x-install-id'];
    const device = installId ? `guest:${installId}` : null;
    const userId = request.user?.id ?? null;
    if (!userId && !device) throw new HttpProblem(400, 'installIdMissing');
    return { name: userId ?? device, userId, device, network: networkOf(request) };
}

/** The time that a visitor states for an action, or now if it is missing or far-fetched. */
export function believedTime(stated, now) {
    const age = now - new Date(stated);
    return age >= 0 && age <= LATE_MS ? new Date(stated) : now;
}
