export async function syncPurchase() {}
