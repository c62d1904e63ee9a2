export async function curationRoutes() {}
