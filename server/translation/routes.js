export async function translationRoutes() {}
