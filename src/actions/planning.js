// What the builder board and a village's options record. Each action that records gives its undo.
import {
    exportNow,
    recorded,
    unrecorded,
    villageChoices,
    withVillageChoices,
} from '../../core/upgrades/planning.js';
import { startEntry } from '../../core/upgrades/startable.js';
import { newId } from '../lib/ids';
import { changeVillage } from './villages';

const changePlanning = (villageId, planningOf) =>
    changeVillage(villageId, (village) => ({ planning: planningOf(village, Date.now()) }));

export const takeBack = (villageId, key) =>
    changePlanning(villageId, (village) => unrecorded(village, key));

function record(villageId, entryOf) {
    const key = newId();
    changePlanning(villageId, (village, now) => recorded(village, key, entryOf(village, now), now));
    return () => takeBack(villageId, key);
}

export const recordStart = (villageId, worker, job, tables) =>
    record(villageId, (village, now) =>
        startEntry(exportNow(village, now, tables), worker, job, villageChoices(village), tables),
    );

export const recordFinish = (villageId, { realm, current: { timerKey } }) =>
    record(villageId, () => ({ type: 'finish', realm, timerKey }));

export const changeVillageChoices = (villageId, part, tables) =>
    changePlanning(villageId, (village, now) => withVillageChoices(village, part, now, tables));
