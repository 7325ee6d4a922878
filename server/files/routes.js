export async function fileRoutes() {}
