import { PROFILE, toProfile, updateUser } from '../accounts/users.js';

const schema = {
    summary: 'Records Remove Ads, for which no money is taken, and answers the profile',
    access: 'player',
    response: { 200: PROFILE },
};

export default async function billingRoutes(app) {
    app.put('/purchases/remove-ads', { schema }, async ({ user }) =>
        toProfile(await updateUser(app.db, user.id, { adFree: 1 })),
    );
}
