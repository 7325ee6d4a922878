export async function infoRoutes() {}
