export function createMemoryBookmarkModel() {
  return {};
}
