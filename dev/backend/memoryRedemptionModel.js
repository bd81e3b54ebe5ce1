export function createMemoryRedemptionModel() {
  return {};
}
