import { randomBytes } from 'node:crypto';

import { replacePassword, requireUserByEmail } from '../accounts/users.js';
import { withDatabase } from './withDatabase.js';

// The password is made here, since one typed as an argument would stay in the shell's history.
export default (email) =>
    withDatabase(async (db) => {
        const user = await requireUserByEmail(db, email);
        const password = randomBytes(12).toString('base64url');
        await replacePassword(db, user.id, password);
        console.log(`${user.email} is signed out everywhere. New password: ${password}`);
    });
