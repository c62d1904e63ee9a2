export async function leagueRoutes() {}
