export function createStreetImageModel() {
  return {};
}
