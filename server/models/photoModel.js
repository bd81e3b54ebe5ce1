export function createPhotoModel() {
  return {};
}
