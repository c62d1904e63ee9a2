import { SCREEN } from './screens';

export const EDITOR_OF = { layout: SCREEN.layoutEditor, army: SCREEN.armyEditor };

/** Under 'account', since the console's lists hold drafts and must end with the session. */
export const CONSOLE_QUERIES = ['account', 'console'];

export const CONSOLE_CARD_WIDTH = 320;

export const STATE_TONE = { draft: 'amber', published: 'green', retired: 'slate' };

export const OUTCOME_LOOK = {
    added: { tone: 'green', icon: 'add-circle' },
    duplicate: { tone: 'amber', icon: 'copy' },
    refused: { tone: 'red', icon: 'close-circle' },
};

export const REASON_LOOK = {
    reported: { tone: 'red', icon: 'flag' },
    idle: { tone: 'amber', icon: 'hourglass' },
    noPicture: { tone: 'blue', icon: 'image' },
};

export const RATING_TONE = { fine: 'green', wanting: 'amber', bare: 'red' };
