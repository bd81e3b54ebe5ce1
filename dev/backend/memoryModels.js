// In-memory counterparts of the PostgreSQL models. They start empty and only store rows.

import { createMemoryContentModel } from "./memoryContentModel.js";
import { createMemoryPhotoModel } from "./memoryPhotoModel.js";
import { createMemoryGazetteerModel } from "./memoryGazetteerModel.js";
import { createMemoryStreetImageModel } from "./memoryStreetImageModel.js";
import { createMemoryAccountModel } from "./memoryAccountModel.js";
import { createMemoryBookmarkModel } from "./memoryBookmarkModel.js";
import { createMemoryRedemptionModel } from "./memoryRedemptionModel.js";

export function createMemoryModels() {
  // One Map per table, by primary key.
  const tables = {
    listings: new Map(),
    events: new Map(),
    deals: new Map(),
    tombstones: new Map(),
    knownOsmRefs: new Map(),
    photos: new Map(),
    accounts: new Map(),
    bookmarks: new Map(),
    redemptions: new Map(),
  };
  return {
    content: createMemoryContentModel(tables),
    photos: createMemoryPhotoModel(tables),
    gazetteer: createMemoryGazetteerModel(tables),
    streetImages: createMemoryStreetImageModel(tables),
    accounts: createMemoryAccountModel(tables),
    bookmarks: createMemoryBookmarkModel(tables),
    redemptions: createMemoryRedemptionModel(tables),
  };
}
