export async function liveRoutes() {}
