// One kind's conversation with the account. `link` is all that it knows of the world: `read()` and
// `write(change)` for the device's list, the calls `list()`, `versions()`, `save(body)` and
// `remove(id, version)`, and `newId()` and `now()`. Run one at a time for each kind.
import { editIdOf, findById, isDeleted, withoutId } from './edits.js';
import { fieldsOf } from './readRecord.js';
import { rebased, reconcile } from './reconcile.js';

// Another device may win a race again. What is left then waits for the next sync.
const ROUNDS = 3;

const isWaiting = ({ pending }) => Boolean(pending) && !pending.refusal;
export const hasWaiting = (records) => records.some(isWaiting);

const changeOne = (link, id, change) =>
    link.write((records) => records.map((record) => (record.id === id ? change(record) : record)));

const withRefusal = (record, refusal) => ({ ...record, pending: { ...record.pending, refusal } });

const isStillAsSent = (record, sent) =>
    !record?.pending || editIdOf(record.pending) === editIdOf(sent.pending);

async function sendEdit(kind, sent, link) {
    const { id, version, copyOf } = sent;
    const editId = editIdOf(sent.pending);
    const saved = await link.save({ ...fieldsOf(kind, sent), id, version, copyOf, editId });
    changeOne(link, id, (record) => {
        if (!isStillAsSent(record, sent)) return rebased(kind, record, saved, link);
        const { pending, ...kept } = record;
        return { ...kept, version: saved.version, updatedAt: saved.updatedAt };
    });
}

async function sendDeletion(kind, sent, link) {
    await link.remove(sent.id, sent.version);
    if (isStillAsSent(findById(link.read(), sent.id), sent)) {
        link.write((records) => withoutId(records, sent.id));
    } else changeOne(link, sent.id, (record) => rebased(kind, record, undefined, link));
    // It has made room.
    forgiveRefusals(link);
}

const forgiveRefusals = (link) =>
    link.write((records) =>
        records.map((record) => (record.pending?.refusal ? withRefusal(record) : record)),
    );

/** Sends each waiting record once, deletions and the oldest first. Tells whether any was stale. */
async function sendRound(kind, link) {
    const waiting = link.read().filter(isWaiting).reverse();
    const inOrder = [...waiting.filter(isDeleted), ...waiting.filter((one) => !isDeleted(one))];
    let [isStale, isFull] = [false, false];

    for (const { id } of inOrder) {
        const record = findById(link.read(), id);
        if (!record?.pending) continue;
        const refuse = (code) =>
            changeOne(link, id, (now) =>
                isStillAsSent(now, record) ? withRefusal(now, code) : now,
            );
        try {
            if (isDeleted(record)) await sendDeletion(kind, record, link);
            else if (isFull && record.version === 0) refuse(kind.fullCode);
            else await sendEdit(kind, record, link);
        } catch (error) {
            if (error.isRetryable || !error.code) throw error;
            if (error.code === 'staleEdit') isStale = true;
            else refuse(error.code);
            isFull ||= error.code === kind.fullCode;
        }
    }
    return isStale;
}

async function fetchChanges(kind, link) {
    const { items } = await link.list();
    link.write((records) => reconcile(kind, records, items, link));
}

/** Sends what waits, and settles any conflict that this meets. */
export async function sendChanges(kind, link) {
    for (let round = 0; round < ROUNDS && hasWaiting(link.read()); round += 1) {
        if (await sendRound(kind, link)) await fetchChanges(kind, link);
    }
}

/** Whether the account holds just what the device does, asked without downloading it all. */
async function isUpToDate(link) {
    if (link.read().length === 0) return false;
    const { items } = await link.versions();
    const known = link.read().filter(({ version }) => version > 0);
    return (
        known.length === items.length &&
        items.every(({ id, version }) => findById(known, id)?.version === version) &&
        link.read().every(({ version, pending }) => version > 0 || pending?.refusal)
    );
}

/** Takes the account's changes, then sends the device's, refused ones too. */
export async function exchangeChanges(kind, link) {
    if (!(await isUpToDate(link))) await fetchChanges(kind, link);
    forgiveRefusals(link);
    await sendChanges(kind, link);
}
