import { eld } from 'eld/extrasmall';

import { LANGUAGE_NAMES } from '../../core/accounts/preferences.js';
import { wordsOf } from './words.js';

// Shorter than this, the detector takes "hola amigos" for Portuguese and calls that reliable.
const SURE_FROM_LETTERS = 30;
// In a close call, a player's text is likelier to be in one of the app's languages.
const HEAD_START = 0.05;

export function detect(text) {
    const words = wordsOf(text);
    const detected = eld.detect(words.join(' '));
    const isSure = detected.isReliable() && words.join('').length >= SURE_FROM_LETTERS;

    const weigh = ([code, score]) => score + (!isSure && code in LANGUAGE_NAMES ? HEAD_START : 0);
    const ranked = Object.entries(detected.getScores()).sort((a, b) => weigh(b) - weigh(a));
    return { scores: ranked, isSure };
}
