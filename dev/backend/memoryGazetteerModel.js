export function createMemoryGazetteerModel() {
  return {};
}
