export async function triageRoutes() {}
