export async function directoryRoutes() {}
