export function createLocalMailer() {
  return {};
}
