// Ordering, wording and redemption rules for deals.

import { DAY_MS, MINUTE_MS, SECOND_MS } from "../constants/time.js";
import { formatDate, formatPlainDate, getRelativeDayName } from "./dateText.js";
import { compareNames } from "./text.js";

export const CODE_DISPLAY_MINUTES = 5;
export const CODE_DISPLAY_MS = CODE_DISPLAY_MINUTES * MINUTE_MS;

const WEEK_MS = 7 * DAY_MS;

export function sortByEndDate(deals) {
  return [...deals].sort((first, second) => {
    if (first.validTo === second.validTo) {
      return compareNames(first.title, second.title);
    }
    return first.validTo < second.validTo ? -1 : 1;
  });
}

/** Returns "ends today", "ends tomorrow", "ends Sunday" within a week, and "ends Jan 31" after that. */
export function formatDealEnd({ validTo }, today) {
  const relativeDayName = getRelativeDayName(validTo, today);
  if (relativeDayName) {
    return `ends ${relativeDayName.toLowerCase()}`;
  }
  if (Date.parse(validTo) - Date.parse(today) < WEEK_MS) {
    return `ends ${formatPlainDate(validTo, "cccc")}`;
  }
  return `ends ${formatDate(validTo, today, "LLL d")}`;
}

export function countRemainingUses(deal, redemptions) {
  const usedCount = redemptions.filter(
    ({ dealId }) => dealId === deal.id,
  ).length;
  return Math.max(0, deal.maxPerDevice - usedCount);
}

/** Returns "your only use" or "use 2 of 3". */
export function formatNextUse({ maxPerDevice }, remainingUses) {
  return maxPerDevice === 1
    ? "your only use"
    : `use ${maxPerDevice - remainingUses + 1} of ${maxPerDevice}`;
}

/** Returns 0 without a `redemption`. Setting the clock back cannot raise it above the full duration. */
export function getRemainingCodeSeconds(redemption, nowMs) {
  const remainingMs = redemption ? redemption.codeDeadlineMs - nowMs : 0;
  return Math.ceil(
    Math.max(0, Math.min(remainingMs, CODE_DISPLAY_MS)) / SECOND_MS,
  );
}

/** Returns "4:05". */
export function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
