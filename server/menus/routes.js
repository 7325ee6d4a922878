export async function menuRoutes() {}
