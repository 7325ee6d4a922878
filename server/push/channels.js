export async function pushFromSettings() {
  return {};
}
