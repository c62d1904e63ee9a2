import { requireUserByEmail, updateUser } from '../accounts/users.js';
import { withDatabase } from './withDatabase.js';

export default (email, { revoke }) =>
    withDatabase(async (db) => {
        const user = await requireUserByEmail(db, email);
        const role = revoke ? 'player' : 'curator';
        await updateUser(db, user.id, { role });
        console.log(`${user.email} is now a ${role}.`);
    });
