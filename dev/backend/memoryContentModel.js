export function createMemoryContentModel() {
  return {};
}
