// A modal covers the app's own toasts and reminder alerts, so each modal draws them again, last.
import { useEffect, useId } from 'react';

import { raiseToastsTo } from '../../store/toasts';
import ReminderLayer from '../reminders/ReminderLayer';
import ToastLayer from './ToastLayer';

export default function ModalLayers() {
    const id = useId();
    useEffect(() => raiseToastsTo(id), [id]);
    return (
        <>
            <ReminderLayer sheet={id} />
            <ToastLayer sheet={id} />
        </>
    );
}
