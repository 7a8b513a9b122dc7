export function createLastSessionRepository() {
  return {};
}
