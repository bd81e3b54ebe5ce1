// What visitors may see now: whole lists and the deltas between them.

import { getCityDate } from "../../utils/cityTime.js";
import { CONTENT_TABLES } from "../models/contentTables.js";
import { KIND_RULES, toEntry } from "./contentKinds.js";
import { isPublished } from "./contentLifecycle.js";

export function isUnchangedSince(clock, updatedSince) {
  return updatedSince === clock.stamp && !clock.passedBoundary;
}

export function createEmptyDelta(clock) {
  return { items: [], removedIds: [], syncedAt: clock.stamp };
}

export function createContentSync({ models, settings }) {
  function getVisibleEntries(kind, rows, now) {
    const { isCurrent, requiresListing } = KIND_RULES[kind];
    const { listingField } = CONTENT_TABLES[kind];
    const time = { nowMs: Date.parse(now), cityDate: getCityDate(now) };
    const hasPublishedListing = (row) => row.listingStatus === "published";
    return rows
      .filter((row) => isPublished(row) && isCurrent(row, time))
      .filter((row) => !requiresListing || hasPublishedListing(row))
      .map((row) => {
        const entry = toEntry(kind, row, settings);
        return listingField && !hasPublishedListing(row)
          ? { ...entry, [listingField]: null }
          : entry;
      });
  }

  /** Reads the clock, then advances it past any boundary so that later deltas do not repeat that change. */
  async function checkClock() {
    const clock = await models.content.readClock();
    if (clock.passedBoundary) {
      await models.content.advanceClockIfIdle(clock.stamp);
    }
    return clock;
  }

  async function readWholeList(kind) {
    const { clock, rows } = await models.content.readPublishedRows(kind);
    const items = getVisibleEntries(kind, rows, clock.now);
    return { items, removedIds: [], syncedAt: clock.stamp };
  }

  async function readDelta(kind, since) {
    const { clock, rows, deletedIds } = await models.content.readChangedRows(
      kind,
      since,
    );
    const items = getVisibleEntries(kind, rows, clock.now);
    const removedIds = new Set([...deletedIds, ...rows.map(({ id }) => id)]);
    items.forEach(({ id }) => removedIds.delete(id));
    return { items, removedIds: [...removedIds], syncedAt: clock.stamp };
  }

  /**
   * Returns `{ items, removedIds, syncedAt }`: the changes after `updatedSince`, an earlier `syncedAt`,
   * or the whole list without it. Costs one small query when nothing has changed.
   */
  async function readChanges(kind, updatedSince) {
    const clock = await checkClock();
    if (!updatedSince) {
      return readWholeList(kind);
    }
    if (isUnchangedSince(clock, updatedSince)) {
      return createEmptyDelta(clock);
    }
    return readDelta(kind, updatedSince);
  }

  return { checkClock, readChanges };
}
