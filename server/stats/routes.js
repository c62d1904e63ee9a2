export async function statsRoutes() {}
