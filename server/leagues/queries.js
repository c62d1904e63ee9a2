// The last season read of each clan. The game forgets a season soon after it ends.

export async function findSeason(db, clanTag) {
    const row = await db
        .selectFrom('leagueSeasons')
        .selectAll()
        .where('clanTag', '=', clanTag)
        .executeTakeFirst();
    return row ? { ...JSON.parse(row.summary), readAt: row.readAt } : null;
}

export function keepSeason(db, clanTag, { readAt, ...summary }) {
    const columns = { summary: JSON.stringify(summary), readAt };
    return db
        .insertInto('leagueSeasons')
        .values({ clanTag, ...columns })
        .onConflict((conflict) => conflict.column('clanTag').doUpdateSet(columns))
        .execute();
}

export const dropSeasonsReadBefore = (db, time) =>
    db.deleteFrom('leagueSeasons').where('readAt', '<', time).execute();
