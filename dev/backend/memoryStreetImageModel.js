export function createMemoryStreetImageModel() {
  return {};
}
