export function createAccountModel() {
  return {};
}
