export async function emergencyRoutes() {}
