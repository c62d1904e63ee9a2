import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

/** `value`, once it has stopped changing for a moment. */
export function useSettledValue(value, waitMs = 250) {
    const [settled, setSettled] = useState(value);
    const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs]);
    useEffect(() => {
        settle(value);
        return settle.cancel;
    }, [settle, value]);
    return settled;
}
