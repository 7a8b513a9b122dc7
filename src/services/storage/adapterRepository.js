export function createAdapterRepository() {
  return {};
}
