// Bookmarks, redemptions and the outbox under server and storage faults.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { MAX_JSON_BODY_BYTES } from "../../constants/limits.js";
import { refreshAccount } from "../../stores/accountSync.js";
import {
  addBookmark,
  removeBookmark,
  useBookmarksStore,
} from "../../stores/bookmarksStore.js";
import { getPendingPayloads } from "../../stores/outboxStore.js";
import { redeemDeal } from "../../stores/redemptionsStore.js";
import { signOut, startSession } from "../../stores/sessionActions.js";
import { createDeal, createListing } from "../support/guideEntries.js";
import { createMockAccount, storeSession } from "../support/mockAccount.js";
import { pressButton } from "../support/pressButton.js";
import { renderApp } from "../support/renderApp.js";

const listing = createListing();
const deal = createDeal({ listingId: listing.id, maxPerDevice: 2 });
const guide = { listings: [listing], deals: [deal] };
const bookmark = {
  targetType: "listing",
  targetId: listing.id,
  name: listing.name,
  createdAt: listing.createdAt,
};

const getItem = AsyncStorage.getItem.getMockImplementation();
const setItem = AsyncStorage.setItem.getMockImplementation();

function restoreStorage() {
  AsyncStorage.getItem.mockImplementation(getItem);
  AsyncStorage.setItem.mockImplementation(setItem);
}

function getBookmarkedIds() {
  return useBookmarksStore.getState().bookmarks.map(({ targetId }) => targetId);
}

function buildLongestBookmarks(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...bookmark,
    targetId: String(index).padStart(listing.id.length, "0"),
    name: "🌴".repeat(100),
  }));
}

/** Starts a signed-in app whose first PUT /bookmarks stays pending until the returned function is called. */
async function renderWithPendingDownload() {
  const { api } = await storeSession();
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  const putBookmarks = jest
    .fn(() => ({ status: 503 }))
    .mockReturnValueOnce(response);
  await renderApp({
    path: "bookmarks",
    guide,
    api: { ...api, "PUT /bookmarks": putBookmarks },
  });
  await waitFor(() => expect(putBookmarks).toHaveBeenCalled());

  return function finishDownload(items) {
    resolveResponse({ data: { items } });
    return refreshAccount();
  };
}

afterEach(restoreStorage);

describe("outbox", () => {
  it("records one redemption for a double tap", async () => {
    await renderApp({ path: "deals", guide });
    await pressButton("Redeem");
    const confirmButton = await screen.findByRole("button", {
      name: "Redeem now",
    });
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await screen.findByText(deal.code);
    expect(getPendingPayloads("redemption")).toHaveLength(1);
  });

  it("drops a permanently refused entry and sends the next", async () => {
    const account = await storeSession();
    await renderApp({
      path: "bookmarks",
      api: { ...account.api, "POST /redemptions": () => ({ status: 409 }) },
    });
    await redeemDeal({ id: "redemption-1", deal, listing });
    addBookmark(bookmark);
    await waitFor(() => expect(account.bookmarks).toEqual([bookmark]));
  });

  it("keeps a bookmark after a 401 without blocking a redemption", async () => {
    const { api } = await storeSession();
    const failingApi = {
      "PUT /bookmarks": () => ({ status: 401 }),
      "POST /redemptions": () => ({ status: 201 }),
    };
    await renderApp({ path: "bookmarks", api: { ...api, ...failingApi } });
    addBookmark(bookmark);
    await redeemDeal({ id: "redemption-1", deal, listing });
    await refreshAccount();
    expect(getPendingPayloads("redemption")).toEqual([]);
    expect(getPendingPayloads("bookmarks")).toEqual([{ add: [bookmark] }]);
  });

  it("keeps a removal made while a download is pending", async () => {
    const finishDownload = await renderWithPendingDownload();
    removeBookmark(bookmark);
    await finishDownload([bookmark, { ...bookmark, targetId: "other" }]);
    expect(getBookmarkedIds()).toEqual(["other"]);
  });

  it("discards a download that arrives after sign-out", async () => {
    const finishDownload = await renderWithPendingDownload();
    await signOut();
    await finishDownload([bookmark]);
    expect(getBookmarkedIds()).toEqual([]);
  });

  it("merges 2,000 bookmarks in requests under the body limit", async () => {
    const account = createMockAccount();
    const { requests } = await renderApp({
      path: "settings",
      api: account.api,
    });
    await useBookmarksStore.save({ bookmarks: buildLongestBookmarks(2000) });
    await startSession("issued-token");
    await refreshAccount();
    expect(account.bookmarks).toHaveLength(2000);
    const bodySizes = requests.map(({ data }) => Buffer.byteLength(data ?? ""));
    expect(Math.max(...bodySizes)).toBeLessThan(MAX_JSON_BODY_BYTES);
  });

  it("refuses bookmark 2,001 and names the limit", async () => {
    await renderApp({ path: "settings" });
    await useBookmarksStore.save({ bookmarks: buildLongestBookmarks(2000) });
    addBookmark(bookmark);
    await screen.findByText(/up to 2,000 bookmarks/);
    expect(getBookmarkedIds()).toHaveLength(2000);
  });
});

describe("undo", () => {
  it("restores every bookmark removed while it was on screen", async () => {
    await renderApp({ path: "bookmarks" });
    addBookmark({ ...bookmark, targetId: "first", name: "First" });
    addBookmark({ ...bookmark, targetId: "second", name: "Second" });
    await pressButton("Remove First");
    await pressButton("Remove Second");
    await screen.findByText("Removed 2 bookmarks.");
    await pressButton("Undo");
    expect(getBookmarkedIds()).toEqual(["first", "second"]);
  });
});

describe("device storage", () => {
  it("shows the code and uploads the redemption when storage is full", async () => {
    const postRedemption = jest.fn(() => ({ status: 201 }));
    await renderApp({
      path: "deals",
      guide,
      api: { "POST /redemptions": postRedemption },
    });
    AsyncStorage.setItem.mockRejectedValue(new Error("SQLITE_FULL"));
    await pressButton("Redeem");
    await pressButton("Redeem now");
    await screen.findByText(deal.code);
    await waitFor(() => expect(postRedemption).toHaveBeenCalledTimes(1));
  });

  it("keeps the stored outbox entries after a failed read", async () => {
    await renderApp({ path: "deals", guide });
    await redeemDeal({ id: "redemption-1", deal, listing });
    AsyncStorage.getItem.mockRejectedValue(new Error("SQLITE_BUSY"));
    await renderApp({ path: "deals", guide });
    restoreStorage();
    await redeemDeal({ id: "redemption-2", deal, listing });
    expect(getPendingPayloads("redemption").map(({ id }) => id)).toEqual([
      "redemption-1",
      "redemption-2",
    ]);
  });

  it("restores corrupt bookmarks from the account", async () => {
    const account = await storeSession();
    account.bookmarks = [bookmark];
    await AsyncStorage.setItem(
      "paseo.bookmarks",
      '{"version":1,"state":{"book',
    );
    await renderApp({ path: "bookmarks", guide, api: account.api });
    expect(await screen.findByText(listing.name)).toBeVisible();
  });

  it("still redeems when every stored value has the wrong shape", async () => {
    const state = {
      profile: 1,
      bookmarks: [null],
      entries: [{}],
      redemptions: "text",
      deviceId: 1,
    };
    for (const name of [
      "session",
      "bookmarks",
      "outbox",
      "redemptions",
      "device",
    ]) {
      await AsyncStorage.setItem(
        `paseo.${name}`,
        JSON.stringify({ version: 1, state }),
      );
    }
    await renderApp({ path: "deals", guide });
    await pressButton("Redeem");
    await pressButton("Redeem now");
    expect(await screen.findByText(deal.code)).toBeVisible();
  });
});
