// The `import:places` command, run as a process against PostgreSQL.

import { writeFile } from "node:fs/promises";
import path from "node:path";

import { expect } from "chai";

import { createContentService } from "../services/contentService.js";
import { runImportPlaces } from "./support/importPlacesProcess.js";
import {
  buildFeature,
  buildGeoJson,
  importFeatures,
} from "./support/osmFixtures.js";
import { createTestBackend } from "./support/testBackend.js";

const FEATURES = [
  buildFeature("node/1", { name: "Café Piñon", amenity: "cafe" }),
  buildFeature("node/2", { name: "Ace Motors", shop: "car_repair" }),
];
const GEOJSON_TEXT = JSON.stringify(buildGeoJson(FEATURES), null, 2);

describe("import:places", () => {
  let backend;
  let contentService;

  beforeEach(async () => {
    backend = await createTestBackend();
    contentService = createContentService(backend);
    await writeFile(
      path.join(backend.settings.mediaDirectory, "export.geojson"),
      GEOJSON_TEXT,
    );
  });
  afterEach(() => backend.close());

  const listListings = () => contentService.listAllEntries("listings");

  function runCommand(...options) {
    const { databaseUrl, mediaDirectory } = backend.settings;
    return runImportPlaces(["export.geojson", ...options], {
      DATABASE_URL: databaseUrl,
      INIT_CWD: mediaDirectory,
    });
  }

  it("adds drafts and reports what it skipped and why", async () => {
    const { exitCode, stdout } = await runCommand();
    expect(exitCode).to.equal(0);
    expect(stdout)
      .to.include("Added as drafts: 1")
      .and.include("Not a place for visitors: 1\n    shop=car_repair");
    expect((await listListings())[0]).to.include({
      name: "Café Piñon",
      status: "draft",
      osmRef: "node/1",
    });
  });

  it("publishes its earlier drafts with --publish, and adds no duplicate", async () => {
    await importFeatures(backend, FEATURES);
    await runCommand("--publish");
    expect((await listListings()).map(({ status }) => status)).to.deep.equal([
      "published",
    ]);
  });

  it("neither overwrites nor publishes an edited draft", async () => {
    await importFeatures(backend, FEATURES);
    const [draft] = await listListings();
    const editedDraft = await contentService.updateEntry("listings", draft.id, {
      ...draft,
      name: "Piñon",
    });
    await importFeatures(backend, FEATURES, { shouldPublish: true });
    expect(await listListings()).to.deep.equal([editedDraft]);
  });

  it("does not restore a deleted listing", async () => {
    await importFeatures(backend, FEATURES);
    await contentService.deleteEntry("listings", (await listListings())[0].id);
    await importFeatures(backend, FEATURES, { shouldPublish: true });
    expect(await listListings()).to.deep.equal([]);
  });

  it("leaves unchanged gazetteer entries at their revision", async () => {
    await importFeatures(backend, FEATURES);
    await importFeatures(backend, FEATURES);
    const entries = await backend.models.gazetteer.listEntriesAfter(0);
    expect(entries.map(({ revision }) => revision)).to.deep.equal([1, 1]);
  });

  it("adds no duplicate when two commands run at once", async () => {
    const results = await Promise.all([runCommand(), runCommand()]);
    expect(results.map(({ exitCode }) => exitCode)).to.deep.equal([0, 0]);
    expect(await listListings()).to.have.length(1);
  });

  it("stores no listing when the gazetteer write fails", async () => {
    await backend.pool.query(
      "ALTER TABLE gazetteer_entries ADD CHECK (name <> 'Ace Motors')",
    );
    expect((await runCommand("--publish")).exitCode).to.equal(1);
    expect(await listListings()).to.deep.equal([]);
  });
});
