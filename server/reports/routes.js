export async function reportRoutes() {}
