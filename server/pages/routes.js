export async function pageRoutes() {}
