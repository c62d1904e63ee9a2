import { findById } from '../../core/records/edits.js';
import { fieldsOf, readRecord } from '../../core/records/readRecord.js';
import { villageFor, withProfile } from '../../core/villages/filing.js';
import { activeAmong } from '../../core/villages/order.js';
import { VILLAGES, villageIdOf } from '../../core/villages/villageKind.js';
import { moveVillageDrafts } from '../store/drafts';
import { usePreferences } from '../store/preferences';
import { storedRecords } from '../store/records';
import { deleteRecord, saveRecord } from './records';

const activeVillage = () =>
    activeAmong(storedRecords(VILLAGES), usePreferences.getState().activeVillageId);

/** Layouts and Armies go back to its halls. */
export const chooseVillage = (id) =>
    usePreferences.setState({ activeVillageId: id, lookedFrom: {} });

/** Saves a village and makes it the active one. */
export function addVillage(fields) {
    const village = saveRecord(VILLAGES, fields);
    chooseVillage(village.id);
    return village;
}

/** Sets the active village's hall, or makes the player's first village. */
export const chooseOwnHall = (hall) => addVillage({ id: activeVillage()?.id, hall });

/** `part` is some of a village's fields, or a function of the village that gives them. */
export function changeVillage(id, part) {
    const village = findById(storedRecords(VILLAGES), id);
    // It may just have been deleted on another device.
    if (!village) return undefined;
    return saveRecord(VILLAGES, { ...(typeof part === 'function' ? part(village) : part), id });
}

/** Files what the game says of a village under its tag. `changeOf(village)` gives the fields. */
export function fileUnderTag({ tag, hall }, changeOf) {
    const village = villageFor({ tag, hall }, storedRecords(VILLAGES), activeVillage());
    const change = changeOf(village);
    if (!village || village.tag || !tag) return addVillage({ ...change, id: village?.id });

    // With its tag it takes the id that other devices give it. A refusal must come before it goes.
    const tagged = readRecord(VILLAGES, { ...fieldsOf(VILLAGES, village), ...change });
    deleteRecord(VILLAGES, village.id);
    moveVillageDrafts(village.id, villageIdOf(tag));
    return addVillage(tagged);
}

const profileOf = ({ tag, name, townHallLevel, clan, levels, takenAt }) => ({
    tag,
    name,
    hall: townHallLevel,
    clanTag: clan?.tag ?? null,
    levels,
    at: Date.parse(takenAt),
});

/** "This is me": makes a looked-up player one of the villages. */
export function claimPlayer(player) {
    const profile = profileOf(player);
    return fileUnderTag(profile, (village) => withProfile(village, profile));
}

export const refreshVillage = (id, player) =>
    changeVillage(id, (village) => withProfile(village, profileOf(player)));
