export function createBookmarkModel() {
  return {};
}
