export async function identityFromSettings() {
  return {};
}
