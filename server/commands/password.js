import { randomBytes } from 'node:crypto';

import { hashPassword } from '../accounts/passwords.js';
import { endSessionsOf } from '../accounts/sessions.js';
import { requireUserByEmail, updateUser } from '../accounts/users.js';
import { withDatabase } from './withDatabase.js';

// The password is made here, since one typed as an argument would stay in the shell's history.
export default (email) =>
    withDatabase(async (db) => {
        const user = await requireUserByEmail(db, email);
        const password = randomBytes(12).toString('base64url');
        await updateUser(db, user.id, { passwordHash: await hashPassword(password) });
        await endSessionsOf(db, user.id);
        console.log(`${user.email} is signed out everywhere. New password: ${password}`);
    });
