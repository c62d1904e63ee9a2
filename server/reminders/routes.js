export async function reminderRoutes() {}
