export async function ideaRoutes() {}
