export function createBackgroundDetection() {
  return {};
}
