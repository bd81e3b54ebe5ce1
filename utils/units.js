// Formats distances, durations and prices. `units` is "F" (miles) or "C" (kilometers).

const DISTANCE_UNITS = {
  F: { symbol: "mi", meters: 1609.344 },
  C: { symbol: "km", meters: 1000 },
};

/** Shows one decimal, or two below 0.1. Only a distance of zero reads "0.00". */
export function formatDistance(meters, units) {
  const unit = DISTANCE_UNITS[units];
  const distance = meters > 0 ? Math.max(meters / unit.meters, 0.01) : 0;
  const decimalCount = Number(distance.toFixed(2)) < 0.1 ? 2 : 1;
  return `${distance.toFixed(decimalCount)} ${unit.symbol}`;
}

export function formatDuration(seconds) {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(" ");
}

export function formatPriceLevel(priceLevel) {
  return priceLevel ? "$".repeat(priceLevel) : null;
}
