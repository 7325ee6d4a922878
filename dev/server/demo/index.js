export async function addDemoVillage() {}
