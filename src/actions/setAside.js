// Stored text that could not be read is kept aside, until the player has had the chance to take it.
import { recordStorage } from '../lib/deviceStorage';
import { useSession } from '../store/session';
import { useSetAside } from '../store/setAside';
import { showFailure } from '../store/toasts';

async function findSetAside() {
    const userId = useSession.getState().profile?.id;
    const reserved = userId ? await recordStorage.keysSetAside(userId) : [];
    useSetAside.setState({ keys: [...(await recordStorage.keysSetAside()), ...reserved] });
}

/** Tells the player once what this launch could not read, and finds the copies of any launch. */
export async function reportSetAside() {
    const { problem } = useSetAside.getState();
    if (problem) showFailure({ code: problem });
    useSetAside.setState({ problem: null });
    await findSetAside();
}

export async function readSetAside() {
    const { keys } = useSetAside.getState();
    const texts = await Promise.all(keys.map(recordStorage.read));
    return keys.map((key, index) => `${key}\n${texts[index]}`).join('\n\n');
}

export async function discardSetAside() {
    await recordStorage.remove(useSetAside.getState().keys);
    useSetAside.setState({ keys: [] });
}

/** It may be the only copy, so it waits for its player's return, hidden from the next person. */
export async function forgetSetAside({ userId, isDeleted }) {
    await recordStorage.reserveSetAside(userId);
    if (isDeleted) await recordStorage.remove(await recordStorage.keysSetAside(userId));
    await findSetAside();
}
