export async function syncTables() {}
