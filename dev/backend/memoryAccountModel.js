export function createMemoryAccountModel() {
  return {};
}
