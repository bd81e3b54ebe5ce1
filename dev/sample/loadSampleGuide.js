// Writes the sample guide through the content service. A later run refreshes pictures and dates,
// and keeps every edit and deletion.

import { isDeepStrictEqual } from "node:util";

import { CONTENT_KINDS } from "../../constants/content.js";
import { createContentService } from "../../server/services/contentService.js";
import { getCityDate } from "../../utils/cityTime.js";
import { drawIllustration } from "./artwork/illustrations.js";
import { SAMPLE_DEALS } from "./deals.js";
import { SAMPLE_EVENTS } from "./events.js";
import { SAMPLE_LISTINGS } from "./listings.js";
import { openSamplePhotos } from "./samplePhotos.js";

const EPOCH = new Date(0).toISOString();
const SAMPLE_GUIDE = {
  listings: SAMPLE_LISTINGS,
  events: SAMPLE_EVENTS,
  deals: SAMPLE_DEALS,
  drawIllustration,
};

function hasFields(entry, fields) {
  return isDeepStrictEqual(entry, { ...entry, ...fields });
}

/** Returns today's dates, or no fields if `entry` has other dates than this loader gave it on its last save. */
function getRefreshedDates(entry, getDates, today) {
  const isUnedited = hasFields(entry, getDates(getCityDate(entry.updatedAt)));
  return isUnedited ? getDates(today) : {};
}

async function readStoredGuide(contentService) {
  const entriesById = new Map();
  const removedIds = new Set();
  for (const kind of CONTENT_KINDS) {
    const entries = await contentService.listAllEntries(kind);
    const changes = await contentService.readChanges(kind, EPOCH);
    entries.forEach((entry) => entriesById.set(entry.id, entry));
    changes.removedIds.forEach((id) => removedIds.add(id));
  }
  return { entriesById, removedIds };
}

export async function loadSampleGuide(
  dependencies,
  { guide = SAMPLE_GUIDE, today = getCityDate(Date.now()) } = {},
) {
  const contentService = createContentService(dependencies);
  const { entriesById, removedIds } = await readStoredGuide(contentService);
  const samplePhotos = openSamplePhotos(dependencies, {
    usedUrls: [...entriesById.values()].flatMap((entry) => entry.photos ?? []),
    drawIllustration: guide.drawIllustration,
  });

  async function createEntry(
    kind,
    { illustrations = [], getDates, ...fields },
  ) {
    const photos = await samplePhotos.storeIllustrations(illustrations);
    await contentService.createEntry(kind, {
      ...fields,
      ...getDates?.(today),
      photos,
    });
  }

  async function refreshEntry(kind, entry, { illustrations, getDates }) {
    const changes = getDates ? getRefreshedDates(entry, getDates, today) : {};
    if (illustrations) {
      changes.photos = await samplePhotos.refreshPhotos(
        entry.photos,
        illustrations,
      );
    }
    if (!hasFields(entry, changes)) {
      await contentService.updateEntry(kind, entry.id, {
        ...entry,
        ...changes,
      });
    }
  }

  function isRemoved({ id, listingId, venueListingId }) {
    return removedIds.has(id) || removedIds.has(listingId ?? venueListingId);
  }

  for (const kind of CONTENT_KINDS) {
    for (const sample of guide[kind]) {
      const entry = entriesById.get(sample.id);
      if (entry) {
        await refreshEntry(kind, entry, sample);
      } else if (!isRemoved(sample)) {
        await createEntry(kind, sample);
      }
    }
  }
}
