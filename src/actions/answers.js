// "Did it open?" Only a player who has tried a link can tell whether it is alive.
import { DAY_MS } from '../../core/time.js';
import { libraryCalls } from '../api/library';
import { i18next } from '../i18n';
import { useBrowsing } from '../store/browsing';
import { useCopies } from '../store/copies';
import { showToast } from '../store/toasts';
import { makeQueue } from './inTurn';
import { amendItem } from './items';

const ANSWERS_KEPT = 50;
const inTurn = makeQueue();

export function dropQuestion() {
    if (useCopies.getState().question) useCopies.setState({ question: null });
}

/** The player's answer of the last 24 hours about this link, if any. */
const findAnswer = ({ gameLink }) =>
    useCopies
        .getState()
        .answers.find(
            (answer) =>
                answer.gameLink === gameLink && Date.now() - Date.parse(answer.answeredAt) < DAY_MS,
        );

export function askWhetherItOpened(layout) {
    if (findAnswer(layout)) return;
    const { id: itemId, gameLink } = layout;
    useCopies.setState({ question: { itemId, gameLink, copiedAt: new Date().toISOString() } });
}

/** It names the link that was tried, so that a late answer says nothing of one that replaced it. */
async function send({ itemId, gameLink, didOpen, answeredAt: openedAt }) {
    if (didOpen) {
        const { lastOpenedAt } = await libraryCalls.confirmLink(itemId, { gameLink, openedAt });
        amendItem(itemId, { lastOpenedAt });
    } else {
        await libraryCalls.reportLink(itemId, { gameLink });
    }
}

async function sendUnsent() {
    for (const answer of useCopies.getState().answers.filter(({ isSent }) => !isSent)) {
        try {
            await send(answer);
        } catch (error) {
            if (error.isRetryable && error.code !== 'tooManyReports') return;
        }
        useCopies.setState(({ answers }) => ({
            answers: answers.map((other) =>
                other === answer ? { ...other, isSent: true } : other,
            ),
        }));
    }
}

export const sendAnswers = () => inTurn(sendUnsent);

export function answerQuestion({ itemId, gameLink }, didOpen) {
    const answer = {
        itemId,
        gameLink,
        didOpen,
        answeredAt: new Date().toISOString(),
        isSent: false,
    };
    useCopies.setState(({ answers }) => ({
        question: null,
        answers: [answer, ...answers.filter((other) => other.itemId !== itemId)].slice(
            0,
            ANSWERS_KEPT,
        ),
    }));
    // Whoever has seen a link open has the game.
    if (didOpen) useBrowsing.setState({ hidesInstallHint: true });
    showToast(i18next.t(didOpen ? 'opened.thanks' : 'report.thanks'), 'green');
    return sendAnswers();
}

/** Gives `{counted}`, which is false if the player had reported the link already. */
export function reportLink({ id, gameLink }) {
    dropQuestion();
    return libraryCalls.reportLink(id, { gameLink });
}
