import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findById, isDeleted } from '../../core/records/edits.js';
import { syncKind } from '../actions/records';
import { storeOf, storedRecords } from '../store/records';

/** The player's records of one kind, last changed first. */
export const useRecords = (kind) => storeOf(kind)(useShallow((kept) => storedRecords(kind, kept)));

export const useRecord = (kind, id) =>
    storeOf(kind)((kept) => findById(storedRecords(kind, kept), id));

/** The version of a record that a conflict left beside it, if there is one. */
export const useOtherVersion = (kind, id) =>
    storeOf(kind)(({ records }) =>
        records.find((record) => id && record.copyOf === id && !isDeleted(record)),
    );

/** The same as useRecords, brought up to date with the account whenever the screen comes into view. */
export function useFreshRecords(kind) {
    useFocusEffect(
        useCallback(() => {
            // Offline, the device's own list is the answer.
            syncKind(kind).catch(() => {});
        }, [kind]),
    );
    return useRecords(kind);
}
