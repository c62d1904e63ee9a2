// The networks that each player has signed in from, where strangers' guesses cannot lock them out.
import { hash } from 'node:crypto';

export const PLACES_KEPT = 10;

const hashPlace = (userId, network) => hash('sha256', `${userId} ${network}`);

export const isKnownPlace = async (db, userId = '', network) =>
    Boolean(
        await db
            .selectFrom('signInPlaces')
            .select('usedAt')
            .where('userId', '=', userId)
            .where('placeHash', '=', hashPlace(userId, network))
            .executeTakeFirst(),
    );

export async function rememberPlace(db, userId, network, now) {
    const usedAt = now.toISOString();
    await db
        .insertInto('signInPlaces')
        .values({ userId, placeHash: hashPlace(userId, network), usedAt })
        .onConflict((conflict) => conflict.columns(['userId', 'placeHash']).doUpdateSet({ usedAt }))
        .execute();

    const latest = db
        .selectFrom('signInPlaces')
        .select('placeHash')
        .where('userId', '=', userId)
        .orderBy('usedAt', 'desc')
        .limit(PLACES_KEPT);
    await db
        .deleteFrom('signInPlaces')
        .where('userId', '=', userId)
        .where('placeHash', 'not in', latest)
        .execute();
}
