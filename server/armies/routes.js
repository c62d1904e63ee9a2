export async function armyRoutes() {}
