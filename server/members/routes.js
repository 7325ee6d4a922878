export async function memberRoutes() {}
