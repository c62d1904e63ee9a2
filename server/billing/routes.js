export async function billingRoutes() {}
