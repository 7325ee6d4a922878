export async function deviceRoutes() {}
