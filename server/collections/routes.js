export async function collectionRoutes() {}
