import { createHash } from 'node:crypto';

/** A well-formed layout link that is the same for the same seed. The game does not know it. */
export function madeUpLayoutLink(seed, { hall = 12, slot = 'WB' } = {}) {
    const bytes = createHash('sha256').update(String(seed)).digest().subarray(0, 24);
    for (const index of [0, 1, 4, 5, 6]) bytes[index] = 0;
    const id = `TH${hall}:${slot}:${bytes.toString('base64url')}`;
    return `https://link.clashofclans.com/en?action=OpenLayout&id=${encodeURIComponent(id)}`;
}
