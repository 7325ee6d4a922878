export async function searchRoutes() {}
