export function createMemoryPhotoModel() {
  return {};
}
