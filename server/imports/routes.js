export async function importRoutes() {}
