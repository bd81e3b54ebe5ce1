export function createRedemptionModel() {
  return {};
}
