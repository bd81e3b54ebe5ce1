// Explains that a filter also hides the places that do not list hours or prices.

import { formatCount } from "../../utils/text.js";
import Banner from "../common/Banner.js";

export default function UnlistedNote({
  query: { filters, categoryListings },
  style,
}) {
  const sentences = [
    { isActive: filters.isOpenNow, field: "hours", noun: "hours" },
    {
      isActive: filters.priceLevels.length > 0,
      field: "priceLevel",
      noun: "prices",
    },
  ]
    .filter(({ isActive }) => isActive)
    .map(({ field, noun }) => ({
      noun,
      count: categoryListings.filter((listing) => listing[field] === null)
        .length,
    }))
    .filter(({ count }) => count > 0)
    .map(
      ({ noun, count }) =>
        `${formatCount(count, "place")} with no listed ${noun}`,
    );

  if (sentences.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      message={`Not shown: ${sentences.join(" and ")}.`}
      style={style}
    />
  );
}
