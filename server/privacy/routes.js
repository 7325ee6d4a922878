export async function privacyRoutes() {}
