export async function townHallRoutes() {}
