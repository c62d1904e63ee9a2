// The one tap: hand the link to the game, then count it whenever the server can be reached.
import { setStringAsync } from 'expo-clipboard';

import { utcDay } from '../../core/time.js';
import { libraryCalls } from '../api/library';
import { queryClient } from '../api/queryClient';
import { i18next } from '../i18n';
import { offerShareSheet, openInGame } from '../lib/links';
import { useUnsentCopies } from '../store/copies';
import { changeFavourites, findFavourite } from '../store/favourites';
import { showToast } from '../store/toasts';
import { makeQueue } from './inTurn';

const UNSENT_LIMIT = 200;
const inTurn = makeQueue();

/** Changes the count where it shows. Refetching instead would reorder the list under the thumb. */
function showCopyCount({ itemType, itemId }, copyCount) {
    const update = (item) => (item?.id === itemId ? { ...item, copyCount } : item);
    const updatePage = (page) => ({ ...page, items: page.items.map(update) });

    queryClient.setQueryData([itemType, 'item', itemId], update);
    queryClient.setQueriesData(
        { queryKey: [itemType, 'list'] },
        (list) => list && { ...list, pages: list.pages.map(updatePage) },
    );
    if (findFavourite(itemId)) {
        changeFavourites((entries) =>
            entries.map((entry) => ({ ...entry, item: update(entry.item) })),
        );
    }
}

export const sendCopies = () =>
    inTurn(async () => {
        for (const copy of useUnsentCopies.getState().copies) {
            try {
                showCopyCount(copy, (await libraryCalls.countCopy(copy)).copyCount);
            } catch (error) {
                // Kept for the next try, unless the server refused it for good.
                if (error.isPassing) return;
            }
            useUnsentCopies.setState(({ copies }) => ({
                copies: copies.filter((other) => other !== copy),
            }));
        }
    });

function queueCopy(itemType, itemId) {
    const copiedAt = new Date().toISOString();
    const isRepeat = (copy) => copy.itemId === itemId && utcDay(copy.copiedAt) === utcDay(copiedAt);
    useUnsentCopies.setState(({ copies }) => ({
        copies: copies.some(isRepeat)
            ? copies
            : [...copies, { itemType, itemId, copiedAt }].slice(-UNSENT_LIMIT),
    }));
}

/** Opens a layout or army in the game. An item without an `id`, the player's own, is not counted. */
export function copyToGame(itemType, { id, gameLink }) {
    const sayInstall = () => showToast(i18next.t(`library.install.${itemType}`));
    openInGame(gameLink).then((isInstalled) => isInstalled || sayInstall(), sayInstall);

    if (!id) return;
    queueCopy(itemType, id);
    sendCopies();
}

export async function copyText(text, confirmation = i18next.t('common.copied')) {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showToast(confirmation, 'green');
    else showToast(i18next.t('common.copyRefused'), 'red');
}

export async function shareAddress(title, url) {
    if (!(await offerShareSheet({ title, url })))
        await copyText(url, i18next.t('common.linkCopied'));
}
