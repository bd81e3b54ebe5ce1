export function createContentModel() {
  return {};
}
