export function createGazetteerModel() {
  return {};
}
