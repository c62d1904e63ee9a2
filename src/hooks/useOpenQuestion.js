// When "Did it open?" shows: once, on the return from a Copy.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '../../core/time.js';
import { dropQuestion } from '../actions/answers';
import { useCopies } from '../store/copies';

// Side by side with the game, on a tablet or a desk, the app never leaves the foreground.
const DUE_AFTER_MS = 3000;
// The phone may still be turning upright from the game, which draws the cards anew.
const SEEN_AFTER_MS = 3000;
const SHOWN_MS = MINUTE_MS;
// A phone often ends the app while the game runs, so the question outlives it, but not for long.
const STALE_AFTER_MS = HOUR_MS;

export const useIsAskedAbout = ({ id }) => useCopies(({ question }) => question?.itemId === id);

/** Gives the question while it should show. It ends unanswered after a while, or once it leaves the screen. */
export function useOpenQuestion() {
    const question = useCopies((stored) => stored.question);
    const [due, setDue] = useState(null);
    const isDue = question !== null && due === question;

    useEffect(() => {
        if (!question) return undefined;
        const age = () => Date.now() - Date.parse(question.copiedAt);
        function follow(state) {
            if (isDue) {
                if (state === 'background') dropQuestion();
            } else if (state !== 'background' && state !== 'inactive') {
                if (age() > STALE_AFTER_MS) dropQuestion();
                else setDue(question);
            }
        }
        const timer = isDue
            ? setTimeout(dropQuestion, SHOWN_MS)
            : setTimeout(() => follow(AppState.currentState), DUE_AFTER_MS - age());
        const watching = AppState.addEventListener('change', follow);
        return () => {
            clearTimeout(timer);
            watching.remove();
        };
    }, [question, isDue]);

    useEffect(() => {
        if (!due) return undefined;
        const shownAt = Date.now();
        return () => {
            const wasSeen = Date.now() - shownAt > SEEN_AFTER_MS;
            if (wasSeen && useCopies.getState().question === due) dropQuestion();
        };
    }, [due]);

    return isDue ? question : null;
}
