// Formats what `import:places` wrote, skipped and left out.

import { CATEGORIES } from "../../../constants/categories.js";
import { formatCount } from "../../../utils/text.js";

const MAX_DETAILS_PER_REASON = 12;

/** Returns `[value, count]` pairs, most frequent first. */
function countValues(values) {
  const counts = new Map();
  values.forEach((value) => counts.set(value, (counts.get(value) ?? 0) + 1));
  return [...counts].sort(([, first], [, second]) => second - first);
}

function formatCountLine(label, count) {
  return `  ${label}: ${count.toLocaleString("en-US")}`;
}

function formatSkipDetails(skips) {
  const lines = countValues(skips.map(({ detail }) => detail)).map(
    ([detail, count]) =>
      count === 1 ? `    ${detail}` : `    ${detail} × ${count}`,
  );
  const hiddenCount = lines.length - MAX_DETAILS_PER_REASON;
  return hiddenCount > 0
    ? [...lines.slice(0, MAX_DETAILS_PER_REASON), `    and ${hiddenCount} more`]
    : lines;
}

export function formatSkips(skips) {
  return [
    `Skipped as listings: ${formatCount(skips.length, "feature")}`,
    ...countValues(skips.map(({ reason }) => reason)).flatMap(
      ([reason, count]) => [
        formatCountLine(reason, count),
        ...formatSkipDetails(skips.filter((skip) => skip.reason === reason)),
      ],
    ),
  ].join("\n");
}

/** The summary comes last, where a terminal leaves it on screen. */
export function formatImportReport(plan, counts, { shouldPublish }) {
  const { listings, gazetteerEntries, skips, warnings } = plan;
  const countEntries = (kind) =>
    gazetteerEntries.filter((entry) => entry.kind === kind).length;
  const streetCount = countEntries("street");
  const addressCount = countEntries("address");
  const categoryCounts = countValues(
    listings.map(({ category }) => CATEGORIES[category].label),
  );

  const sections = [
    skips.length > 0 && [formatSkips(skips)],
    warnings.length > 0 && [
      "Warnings",
      ...warnings.map((warning) => `  ${warning}`),
    ],
    [
      "For place lookup",
      formatCountLine(
        "Places",
        gazetteerEntries.length - streetCount - addressCount,
      ),
      formatCountLine("Streets", streetCount),
      formatCountLine("Addresses", addressCount),
    ],
    [
      `Found ${formatCount(listings.length, "listing")} in ${formatCount(listings.length + skips.length, "feature")}`,
      ...categoryCounts.map(([label, count]) => formatCountLine(label, count)),
      formatCountLine(
        "With hours",
        listings.filter(({ hours }) => hours).length,
      ),
    ],
    [
      "Changes to the guide",
      formatCountLine(
        shouldPublish ? "Added and published" : "Added as drafts",
        counts.createdCount,
      ),
      formatCountLine("Earlier drafts published", counts.publishedCount),
      formatCountLine(
        "Already in the guide, not changed",
        counts.unchangedCount,
      ),
      formatCountLine(
        "Deleted by an editor, not restored",
        counts.deletedCount,
      ),
    ],
    !shouldPublish &&
      counts.createdCount > 0 && [
        "Publish the drafts in the editor, or run this again with --publish.",
      ],
  ];
  return sections
    .filter(Boolean)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}
