// Builds every PostgreSQL model on one pool.

import { createContentModel } from "./contentModel.js";
import { createPhotoModel } from "./photoModel.js";
import { createGazetteerModel } from "./gazetteerModel.js";
import { createStreetImageModel } from "./streetImageModel.js";
import { createAccountModel } from "./accountModel.js";
import { createBookmarkModel } from "./bookmarkModel.js";
import { createRedemptionModel } from "./redemptionModel.js";

export function createModels(pool) {
  return {
    content: createContentModel(pool),
    photos: createPhotoModel(pool),
    gazetteer: createGazetteerModel(pool),
    streetImages: createStreetImageModel(pool),
    accounts: createAccountModel(pool),
    bookmarks: createBookmarkModel(pool),
    redemptions: createRedemptionModel(pool),
  };
}
