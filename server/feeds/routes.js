export async function feedRoutes() {}
