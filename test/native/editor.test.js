// The editor on a phone: leaving unsaved work, the keyboard, the photo picker and uploads.

import { act, fireEvent, screen } from "@testing-library/react-native";
import { CanceledError } from "axios";
import { launchImageLibraryAsync } from "expo-image-picker";
import {
  DeviceEventEmitter,
  Platform,
  RefreshControl,
  ScrollView,
  TextInput,
} from "react-native";

import { MAX_PHOTO_BYTES } from "../../constants/limits.js";
import { SECOND_MS } from "../../constants/time.js";
import { uploadPhoto } from "../../services/photoUpload.js";
import { createListing } from "../support/guideEntries.js";
import { storeSession } from "../support/mockAccount.js";
import { mockApi } from "../support/mockApi.js";
import { renderApp } from "../support/renderApp.js";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));

const PHOTO_URL = `http://api.paseo.localhost/media/photos/${"a".repeat(32)}.webp`;
const ASSET = { uri: "file:///cache/ImagePicker/1.heic" };
const listing = createListing({ name: "Marea Coffee" });

async function renderEditor(path, listings = [listing]) {
  const account = await storeSession({ role: "editor" });
  const listNothing = () => ({ data: { items: [] } });
  return renderApp({
    path,
    api: {
      ...account.api,
      "GET /editor/listings": () => ({ data: { items: [...listings] } }),
      "GET /editor/events": listNothing,
      "GET /editor/deals": listNothing,
      "GET /editor/street-images": listNothing,
      [`GET /editor/listings/${listing.id}`]: () => ({ data: listing }),
      "POST /photos": () => ({ status: 201, data: { url: PHOTO_URL } }),
    },
  });
}

async function renderListingForm() {
  const result = await renderEditor(`editor/listings/${listing.id}`);
  await screen.findByLabelText("Name");
  return result;
}

function pressButton(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function typeName(name) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText("Name"), name),
  );
}

/** Presses Android's back button, or swipes back on iOS, where the native stack cancels the dismissal. */
function performSystemBack() {
  return act(async () => {
    if (Platform.OS === "android") {
      DeviceEventEmitter.emit("hardwareBackPress");
    } else {
      const [nativeScreen] = screen.UNSAFE_getAllByProps({
        preventNativeDismiss: true,
      });
      nativeScreen.props.onNativeDismissCancelled({
        nativeEvent: { dismissCount: 1 },
      });
    }
  });
}

describe("going back with unsaved work", () => {
  beforeEach(async () => {
    await renderListingForm();
    await typeName("Marea Roasters");
    await performSystemBack();
  });

  it("keeps the text after Keep editing", async () => {
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Marea Roasters");
  });

  it("leaves the form after Discard changes", async () => {
    await pressButton("Discard changes");
    expect(screen.queryByLabelText("Name")).toBeNull();
  });
});

describe("the keyboard over the form", () => {
  async function showKeyboard({ inputWindowTop }) {
    await renderListingForm();
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
      measureInWindow: (callback) => callback(16, inputWindowTop, 358, 48),
      measureLayout: (_content, callback) => callback(0, 1036),
    });
    const endCoordinates = { screenY: 508, height: 336 };
    await act(async () =>
      DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates }),
    );
  }

  it("scrolls a covered input, with its label, to the top", async () => {
    await showKeyboard({ inputWindowTop: 600 });
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 1000 });
  });

  it("does not scroll for an input that stays visible", async () => {
    await showKeyboard({ inputWindowTop: 150 });
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

describe("adding a photo", () => {
  async function addPhoto(asset) {
    launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
    const { requests } = await renderListingForm();
    await pressButton("Add photos");
    return requests.filter(({ url }) => url === "/photos");
  }

  it("sends a uri part with a name and a type, which the picker may omit", async () => {
    const append = jest.spyOn(FormData.prototype, "append");
    await addPhoto(ASSET);
    expect(append).toHaveBeenCalledWith("photo", {
      uri: ASSET.uri,
      name: "photo",
      type: "application/octet-stream",
    });
  });

  it("uploads a photo of exactly MAX_PHOTO_BYTES", async () => {
    await addPhoto({ ...ASSET, fileSize: MAX_PHOTO_BYTES });
    expect(await screen.findByText("Cover")).toBeOnTheScreen();
  });

  it("refuses a larger photo without sending it", async () => {
    const uploads = await addPhoto({ ...ASSET, fileSize: MAX_PHOTO_BYTES + 1 });
    expect(await screen.findByText(/up to 25 MB/)).toBeOnTheScreen();
    expect(uploads).toEqual([]);
  });
});

describe("an upload on a poor connection", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startUnansweredUpload() {
    const requests = mockApi({
      "POST /photos": ({ signal }) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener("abort", () => reject(new CanceledError())),
        ),
    });
    const onError = jest.fn();
    uploadPhoto("/photos", ASSET, { onProgress: jest.fn() }).catch(onError);
    await jest.advanceTimersByTimeAsync(0);
    return { request: requests[0], onError };
  }

  it("fails after 30 seconds without progress", async () => {
    const { onError } = await startUnansweredUpload();
    await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
    expect(onError.mock.lastCall[0].message).toMatch(/^The upload stopped/);
  });

  it("continues for minutes while it makes progress", async () => {
    const { request, onError } = await startUnansweredUpload();
    for (let percent = 5; percent <= 100; percent += 5) {
      await jest.advanceTimersByTimeAsync(25 * SECOND_MS);
      request.onUploadProgress({ progress: percent / 100 });
    }
    expect(onError).not.toHaveBeenCalled();
  });
});

describe("the content list", () => {
  it("shows another editor's entry on pull-to-refresh", async () => {
    const listings = [listing];
    await renderEditor("editor", listings);
    await screen.findByText("Marea Coffee");
    listings.push(createListing({ name: "Kelp Line" }));

    await act(() =>
      screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh(),
    );
    expect(await screen.findByText("Kelp Line")).toBeOnTheScreen();
  });
});
