// The one tap: hand the link to the game, then count it whenever the server can be reached.
import { setStringAsync } from 'expo-clipboard';

import { utcDay } from '../../core/time.js';
import { serverAddress } from '../api/callServer';
import { libraryCalls } from '../api/library';
import { SHELF } from '../constants/library';
import { i18next } from '../i18n';
import { offerShareSheet, openInGame } from '../lib/links';
import { useBrowsing } from '../store/browsing';
import { useCopies } from '../store/copies';
import { showHint, showToast } from '../store/toasts';
import { askWhetherItOpened, dropQuestion, sendAnswers } from './answers';
import { makeQueue } from './inTurn';
import { amendItem, lookUpItems } from './items';

const UNSENT_LIMIT = 200;
const RECENT_LIMIT = 50;
const inTurn = makeQueue();

async function sendUnsentCopies() {
    for (const copy of useCopies.getState().copies) {
        try {
            const { copyCount } = await libraryCalls.countCopy(copy);
            amendItem(copy.itemId, { copyCount });
        } catch (error) {
            // Kept for the next try, unless the server refused it for good.
            if (error.isRetryable) return;
        }
        useCopies.setState(({ copies }) => ({ copies: copies.filter((other) => other !== copy) }));
    }
}

/** Sends the copies and answers that wait, if any. */
export const sendCopies = () => Promise.all([inTurn(sendUnsentCopies), sendAnswers()]);

export async function syncCopies() {
    await sendCopies();
    await lookUpItems(useCopies.getState().recent);
}

/** What a player copied is not for the next person to see. */
export const forgetCopies = () => useCopies.setState({ recent: [], question: null, answers: [] });

function noteCopy(itemType, item) {
    const copy = { itemType, itemId: item.id, copiedAt: new Date().toISOString() };
    const isSameItem = ({ itemId }) => itemId === item.id;
    const isRepeat = (other) =>
        isSameItem(other) && utcDay(other.copiedAt) === utcDay(copy.copiedAt);
    useCopies.setState(({ copies, recent }) => ({
        copies: copies.some(isRepeat) ? copies : [...copies, copy].slice(-UNSENT_LIMIT),
        recent: [
            { ...copy, item, isGone: false },
            ...recent.filter((other) => !isSameItem(other)),
        ].slice(0, RECENT_LIMIT),
    }));
}

/** A phone knows when the game is missing. A browser cannot, so there it is only a hint. */
function adviseInstalling(itemType, isInstalled) {
    const advice = i18next.t(`library.install.${itemType}`);
    if (isInstalled === false) {
        dropQuestion();
        showToast(advice);
    } else if (isInstalled === null && !useBrowsing.getState().hidesInstallHint) {
        showHint(advice, () => useBrowsing.setState({ hidesInstallHint: true }));
    }
}

/** Opens a layout or army in the game. An item without an `id`, the player's own, is not counted. */
export function copyToGame(itemType, item) {
    openInGame(item.gameLink)
        .catch(() => false)
        .then((isInstalled) => adviseInstalling(itemType, isInstalled));

    dropQuestion();
    if (!item.id) return;
    noteCopy(itemType, item);
    if (itemType === 'layout') askWhetherItOpened(item);
    sendCopies();
}

export async function copyText(text, confirmation = i18next.t('common.copied')) {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showToast(confirmation, 'green');
    else showToast(i18next.t('common.copyRefused'), 'red');
}

/** Without a share sheet, `links` go to the clipboard. */
export async function shareAddress(title, links) {
    const isOffered = await offerShareSheet(title, `${title}\n${links}`);
    if (!isOffered) await copyText(links, i18next.t('common.linkCopied'));
}

/** Our address comes first, since chats preview the first. The game's works without our server. */
export function shareItem(itemType, item) {
    const { path, titleOf } = SHELF[itemType];
    const address = serverAddress(`/app${path}/${item.id}`);
    const inGame = i18next.t('library.openInGame');
    return shareAddress(titleOf(item), `${address}\n${inGame} ${item.gameLink}`);
}
