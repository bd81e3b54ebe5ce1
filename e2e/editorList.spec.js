// The editor's content list, and deleting from it.

import { randomUUID } from "node:crypto";

import request from "supertest";

import { expectAccessible } from "./support/accessibility.js";
import {
  fillFields,
  finishForm,
  locateContentRow,
  openEditor,
  pressButton,
} from "./support/editor.js";
import { expect, test } from "./support/fixtures.js";
import { storeSession } from "./support/signIn.js";

function toggleCheckbox(page, name) {
  return page.getByRole("checkbox", { name, exact: true }).click();
}

test.beforeEach(async ({ guide }) => {
  const cafe = await guide.addListing({ name: "Café Piñon" });
  await guide.addDeal({ title: "Free refill", listingId: cafe.id });
  await guide.addEvent({
    title: "Last Summer's Fair",
    venueListingId: cafe.id,
    startsAt: "2020-07-04T17:00:00Z",
    endsAt: "2020-07-04T23:00:00Z",
  });
  const status = "draft";
  const shop = await guide.addListing({ name: "Kelp Line", status });
  await guide.addDeal({ title: "Kayak day", listingId: shop.id, status });
  await guide.addListing({ name: "Unfinished", subcategory: null, status });
});

test("filters by name and type", async ({ page, backend }) => {
  await openEditor(page, backend);
  await fillFields(page, { "Find by name": "cafe pinon" });
  await expect(page.getByText("3 of 6")).toBeVisible();
  await pressButton(page, "Type");
  await page.getByRole("radio", { name: "Events" }).click();

  await expect(page.getByText("1 of 6")).toBeVisible();
  await expect(locateContentRow(page, "Last Summer's Fair")).toBeVisible();
  await expectAccessible(page);
});

test("publishes all shown drafts, listings before their deals, and explains each refusal", async ({
  page,
  backend,
  guide,
}) => {
  await openEditor(page, backend);
  await toggleCheckbox(page, "Draft");
  await toggleCheckbox(page, "Select all");
  await pressButton(page, "Publish 3");

  await expect(locateContentRow(page, "Unfinished")).toContainText(
    "Add a subcategory before publishing.",
  );
  await expect(page.getByText("1 of 6")).toBeVisible();
  const { items: visibleDeals } = await guide.readChanges("deals");
  expect(visibleDeals).toHaveLength(2);
});

test("publishing all drafts skips one that another editor archived", async ({
  page,
  backend,
  guide,
}) => {
  const draft = await guide.addListing({
    name: "Closed Shop",
    status: "draft",
  });
  await openEditor(page, backend);
  await toggleCheckbox(page, "Draft");
  await toggleCheckbox(page, "Select all");
  await guide.changeStatus("listings", [draft], "archived");
  await pressButton(page, "Publish 4");

  await expect(
    page.getByText(
      "2 entries published. Skipped 1 entry that someone else changed.",
    ),
  ).toBeVisible();
  expect((await guide.getEntry("listings", draft.id)).status).toBe("archived");
});

test("archives only the selected rows that are shown", async ({
  page,
  backend,
}) => {
  await openEditor(page, backend);
  await toggleCheckbox(page, "Select Café Piñon");
  await toggleCheckbox(page, "Select Kelp Line");
  await toggleCheckbox(page, "Published");
  await pressButton(page, "Archive 1");
  await pressButton(page, "Archive");
  await expect(locateContentRow(page, "Free refill")).toContainText(
    "Not showing: listing hidden",
  );

  await pressButton(page, "Clear");
  await expect(locateContentRow(page, "Kelp Line")).toContainText("Draft");
});

test("deleting a listing counts its deals and events, those added since the list loaded too", async ({
  page,
  backend,
  guide,
}) => {
  await openEditor(page, backend);
  await locateContentRow(page, "Café Piñon").click();
  const [{ venueListingId }] = await guide.listAllEntries("events");
  await guide.addDeal({ listingId: venueListingId });
  await pressButton(page, "Delete");
  await expect(page.getByRole("dialog")).toContainText(
    "deletes its 2 deals and leaves 1 event without a venue",
  );
  await finishForm(page, "Delete listing");
  await expect(page.getByText("4 entries")).toBeVisible();
});

test("a double tap on Delete stops at the confirmation", async ({
  page,
  backend,
}) => {
  await openEditor(page, backend);
  await locateContentRow(page, "Free refill").click();
  await page.getByRole("button", { name: "Delete" }).dblclick({ delay: 50 });
  await expect(
    page.getByRole("button", { name: "Delete deal" }),
  ).toBeInViewport({ ratio: 1 });
});

test("a deal's row counts its redemptions, also after a change", async ({
  page,
  backend,
  guide,
}) => {
  const [deal] = (await guide.readChanges("deals")).items;
  await request(backend.app)
    .post("/redemptions")
    .send({
      id: randomUUID(),
      dealId: deal.id,
      deviceId: randomUUID(),
      redeemedAt: new Date(),
    })
    .expect(201);
  await openEditor(page, backend);
  await locateContentRow(page, "Free refill").click();
  await pressButton(page, "Archive");
  await finishForm(page, "Archive it");
  await expect(locateContentRow(page, "Free refill")).toContainText(
    /Archived.*Redeemed 1 time/,
  );
});

test("a visitor's account is told that it cannot edit", async ({
  page,
  backend,
}) => {
  await storeSession(page, backend, "visitor@paseo.example");
  await page.goto("/editor/listings");
  await expect(page.getByText("can't edit the guide")).toBeVisible();
  await expect(page.getByRole("button", { name: "Publish" })).toBeHidden();
});
