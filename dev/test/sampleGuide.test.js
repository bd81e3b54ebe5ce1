// The sample guide's data, and what loading it again changes and keeps.

import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";

import { expect } from "chai";

import { CONTENT_KINDS } from "../../constants/content.js";
import { createContentService } from "../../server/services/contentService.js";
import { createTestBackend } from "../../server/test/support/testBackend.js";
import { addDays, getCityDate } from "../../utils/cityTime.js";
import { CONTENT_SCHEMAS } from "../../utils/contentSchemas.js";
import { hasCoordinates, isInsideCity } from "../../utils/geo.js";
import { getPhotoPath } from "../../utils/photoUrls.js";
import { drawIllustration } from "../sample/artwork/illustrations.js";
import { SAMPLE_DEALS } from "../sample/deals.js";
import { SAMPLE_EVENTS } from "../sample/events.js";
import { getSampleListing, SAMPLE_LISTINGS } from "../sample/listings.js";
import { loadSampleGuide } from "../sample/loadSampleGuide.js";

describe("sample data", () => {
  const samplesByKind = {
    listings: SAMPLE_LISTINGS,
    events: SAMPLE_EVENTS,
    deals: SAMPLE_DEALS,
  };
  const samples = Object.values(samplesByKind).flat();

  for (const kind of CONTENT_KINDS) {
    it(`has only publishable ${kind}`, () => {
      for (const sample of samplesByKind[kind]) {
        const input = { ...sample, ...sample.getDates?.("2027-03-13") };
        expect(CONTENT_SCHEMAS[kind].parse(input).status).to.equal("published");
      }
    });
  }

  it("has unique ids", () => {
    expect(new Set(samples.map(({ id }) => id))).to.have.lengthOf(
      samples.length,
    );
  });

  it("lies inside the city", () => {
    const outsideListings = SAMPLE_LISTINGS.filter(
      (listing) => hasCoordinates(listing) && !isInsideCity(listing),
    );

    expect(outsideListings).to.deep.equal([]);
  });

  it("uses only reserved phone numbers and websites", () => {
    const contacts = SAMPLE_LISTINGS.flatMap(({ phone, website }) => [
      phone,
      website,
    ]);

    for (const contact of contacts.filter(Boolean)) {
      expect(contact).to.match(/555-01\d\d$|\.example\/$/);
    }
  });

  it("can draw every illustration", () => {
    for (const name of samples.flatMap(
      (sample) => sample.illustrations ?? [],
    )) {
      expect(drawIllustration(name), name).not.to.match(/undefined|NaN/);
    }
  });
});

describe("loading the sample guide again", () => {
  const cafe = getSampleListing("Marea Coffee");
  const [event] = SAMPLE_EVENTS;
  const [deal] = SAMPLE_DEALS;
  let backend;
  let contentService;
  let today;

  function loadGuide({ dayOffset = 0, color = "red" } = {}) {
    return loadSampleGuide(backend, {
      today: addDays(today, dayOffset),
      guide: {
        listings: [cafe, getSampleListing("Mercado del Sol")],
        events: [event],
        deals: [deal],
        drawIllustration: (name) =>
          `<svg width="8" height="8" id="${name}"><circle r="9" fill="${color}"/></svg>`,
      },
    });
  }

  async function editEntry(kind, id, changes) {
    const entry = await contentService.getEntry(kind, id);
    return contentService.updateEntry(kind, id, { ...entry, ...changes });
  }

  async function getCafePhotos() {
    return (await contentService.getEntry("listings", cafe.id)).photos;
  }

  beforeEach(async () => {
    backend = await createTestBackend();
    contentService = createContentService(backend);
    today = getCityDate(Date.now());
    await loadGuide();
  });

  afterEach(() => backend.close());

  it("writes nothing on the same day", async () => {
    const { stamp } = await contentService.checkClock();

    await loadGuide();

    expect(await contentService.checkClock()).to.include({ stamp });
  });

  it("moves an event to the new day and keeps its edited title", async () => {
    await editEntry("events", event.id, { title: "Edited" });

    await loadGuide({ dayOffset: 10 });

    const { title, startsAt } = await contentService.getEntry(
      "events",
      event.id,
    );
    expect(title).to.equal("Edited");
    expect(getCityDate(startsAt)).to.equal(addDays(today, 10));
  });

  it("keeps edited dates", async () => {
    const editedDeal = await editEntry("deals", deal.id, {
      validTo: addDays(today, -1),
    });

    await loadGuide({ dayOffset: 10 });

    expect(await contentService.getEntry("deals", deal.id)).to.include(
      editedDeal,
    );
  });

  it("keeps a listing archived while its deal's dates move", async () => {
    await editEntry("listings", cafe.id, { status: "archived" });

    await loadGuide({ dayOffset: 10 });

    expect(await contentService.getEntry("listings", cafe.id)).to.include({
      status: "archived",
    });
    expect(await contentService.getEntry("deals", deal.id)).to.include({
      validTo: addDays(today, 12),
    });
  });

  it("does not restore a deleted listing or its deal", async () => {
    await contentService.deleteEntry("listings", cafe.id);

    await loadGuide();

    expect(await contentService.listAllEntries("listings")).to.have.lengthOf(1);
    expect(await contentService.listAllEntries("deals")).to.deep.equal([]);
  });

  it("replaces a redrawn picture without restoring removed ones", async () => {
    const [keptUrl] = await getCafePhotos();
    await editEntry("listings", cafe.id, { photos: [keptUrl] });

    await loadGuide({ color: "blue" });

    expect(await getCafePhotos())
      .to.have.lengthOf(1)
      .and.not.include(keptUrl);
  });

  it("renders pictures again when their files are missing", async () => {
    const { mediaDirectory } = backend.settings;
    await rm(path.join(mediaDirectory, "photos"), { recursive: true });

    await loadGuide();

    const filePaths = (await getCafePhotos()).map((url) =>
      path.join(mediaDirectory, getPhotoPath(url)),
    );
    expect(filePaths.filter(existsSync)).to.have.lengthOf(4);
  });
});
