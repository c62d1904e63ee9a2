export async function tableRoutes() {}
