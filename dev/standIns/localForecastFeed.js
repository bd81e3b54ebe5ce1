export function createLocalForecastFeed() {
  return {};
}
