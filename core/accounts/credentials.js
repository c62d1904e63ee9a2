import { RuleError } from '../RuleError.js';
import { readPasted } from '../text.js';

export const EMAIL_LIMIT = 254;
export const DISPLAY_NAME_LIMIT = 40;
export const PASSWORD_MINIMUM = 8;
// bcrypt ignores everything past this, so a longer password would be weaker than it looks.
const PASSWORD_BYTE_LIMIT = 72;

/** An email as accounts are matched: in any case, and with stray spaces. */
export function readEmail(text) {
    const email = readPasted(text, EMAIL_LIMIT).replace(/\s/g, '').toLowerCase();
    if (!/^[^@]+@[^@.]+(\.[^@.]+)+$/.test(email)) {
        throw new RuleError('emailInvalid', { field: 'email' });
    }
    return email;
}

export const fitsPasswordLimit = (password) =>
    new TextEncoder().encode(password).length <= PASSWORD_BYTE_LIMIT;

export function checkNewPassword(password, field = 'password') {
    if (password.length < PASSWORD_MINIMUM) {
        throw new RuleError('passwordTooShort', { limit: PASSWORD_MINIMUM, field });
    }
    if (!fitsPasswordLimit(password)) {
        throw new RuleError('passwordTooLong', { limit: PASSWORD_BYTE_LIMIT, field });
    }
}
