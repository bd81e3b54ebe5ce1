// Photos on entries, and their removal once nothing uses them.

import { expect } from "chai";

import { DAY_MS, MINUTE_MS } from "../../../constants/time.js";
import { getCardPhotoUrl, getPhotoPath } from "../../../utils/photoUrls.js";
import { createContentService } from "../../services/contentService.js";
import { createPhotoService } from "../../services/photoService.js";
import { setUpApi } from "../support/apiHooks.js";
import { buildListing } from "../support/contentFixtures.js";
import { listMediaFiles, uploadTestPhoto } from "../support/mediaFiles.js";
import { STORAGE_TYPES } from "../support/testBackend.js";

const WEEK_MS = 7 * DAY_MS;

for (const storageType of STORAGE_TYPES) {
  describe(`stored photos (${storageType})`, () => {
    const api = setUpApi(storageType);
    let url;

    beforeEach(async () => {
      url = await uploadTestPhoto(api.editor);
    });

    /** Runs the removal as of `nowMs` and returns how many of the photo's two files remain. */
    async function countFilesAfterRemoval(nowMs) {
      await createPhotoService(api).removeUnusedPhotos(nowMs);
      const photoPath = getPhotoPath(url);
      const filePaths = await listMediaFiles(api.settings);
      return [photoPath, getCardPhotoUrl(photoPath)].filter((path) =>
        filePaths.includes(path),
      ).length;
    }

    it("follows a change of PUBLIC_URL", async () => {
      const { id } = await api.editor.createEntry("listings", {
        photos: [url],
      });
      const settings = { publicUrl: "https://moved.example" };
      const entry = await createContentService({ ...api, settings }).getEntry(
        "listings",
        id,
      );
      expect(entry.photos).to.deep.equal([
        `https://moved.example/media/${getPhotoPath(url)}`,
      ]);
    });

    it("removes an unused photo after seven days and no sooner", async () => {
      expect(
        await countFilesAfterRemoval(Date.now() + WEEK_MS - MINUTE_MS),
      ).to.equal(2);
      expect(
        await countFilesAfterRemoval(Date.now() + WEEK_MS + MINUTE_MS),
      ).to.equal(0);
    });

    for (const kind of ["listings", "events"]) {
      it(`keeps a photo that archived ${kind} use`, async () => {
        await api.editor.createEntry(kind, {
          photos: [url],
          status: "archived",
        });
        expect(
          await countFilesAfterRemoval(Date.now() + 10 * WEEK_MS),
        ).to.equal(2);
      });
    }

    for (const [action, releasePhoto] of Object.entries({
      edit: (listing) =>
        api.editor.updateEntry("listings", listing, { photos: [] }),
      deletion: (listing) => api.editor.deleteEntry("listings", listing),
    })) {
      it(`counts the seven days from the ${action} that released the photo`, async () => {
        const listing = await api.editor.createEntry("listings", {
          photos: [url],
        });
        const beforeReleaseMs = Date.now();
        await releasePhoto(listing);
        expect(
          await countFilesAfterRemoval(beforeReleaseMs + WEEK_MS),
        ).to.equal(2);
        expect(
          await countFilesAfterRemoval(beforeReleaseMs + WEEK_MS + MINUTE_MS),
        ).to.equal(0);
      });
    }

    it("refuses to save a photo that was removed", async () => {
      await countFilesAfterRemoval(Date.now() + 2 * WEEK_MS);
      const { body } = await api.editor
        .post("/listings")
        .send(buildListing({ photos: [url] }))
        .expect(422);
      expect(body.fields).to.have.keys("photos");
    });
  });
}
