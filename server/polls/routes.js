export async function pollRoutes() {}
