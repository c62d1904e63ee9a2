import { OWN_ARMIES } from '../../core/records/ownArmyKind.js';
// eslint-disable-next-line import/no-restricted-paths
import { deleteRecord, saveRecord } from '../actions/records';
import { storeOf, storedRecords } from './records';

export const useMyArmies = (pick = (all) => all) =>
    pick({ armies: storedRecords(OWN_ARMIES, storeOf(OWN_ARMIES)()) });
useMyArmies.getState = () => ({ armies: storedRecords(OWN_ARMIES) });
export const keepMyArmy = (army) => saveRecord(OWN_ARMIES, army);
export const deleteMyArmy = (id) => deleteRecord(OWN_ARMIES, id);
