import { memo } from 'react';

import { useSteadyHandler } from '../../hooks/useSteadyHandler';

/** Most renders give a button a new `onPress` and nothing else, which need not redraw it. */
export function steadyButton(Face) {
    const SteadyFace = memo(Face);
    return function SteadyButton({ onPress, ...props }) {
        return <SteadyFace {...props} onPress={useSteadyHandler(onPress)} />;
    };
}
