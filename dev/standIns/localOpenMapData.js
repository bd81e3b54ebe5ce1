export function createLocalOpenMapData() {
  return {};
}
