export async function alertRoutes() {}
