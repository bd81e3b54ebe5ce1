// Street View on a phone. Expo's real bridge runs; the test stands in for the page inside the WebView.

import { act, fireEvent, screen } from "@testing-library/react-native";

import { SHOPFRONT_LISTINGS } from "../../dev/sample/listings/shopfronts.js";
import { getBearingDegrees } from "../../utils/geo.js";
import { createListing } from "../support/guideEntries.js";
import { localStreetImagery } from "../support/localStreetImagery.js";
import { renderApp } from "../support/renderApp.js";

// A DOM component asks for the bundler's address, which Jest does not have.
jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  __esModule: true,
  default: () => ({ url: "http://localhost/" }),
}));

const mockInjectJavaScript = jest.fn();
jest.mock("@expo/dom-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        injectJavaScript: mockInjectJavaScript,
      }));
      return <View testID="web-view" {...props} />;
    },
  };
});

const READY_TIMEOUT_MS = 10_000;
const [cafe, giftShop] = SHOPFRONT_LISTINGS.map(({ name, lat, lng }) =>
  createListing({ name, lat, lng }),
);
const remoteListing = createListing({ lat: 34.45, lng: -119.8 });

function openStreetView(listing) {
  return renderApp({
    path: `street/${listing.id}`,
    guide: { listings: [cafe, giftShop, remoteListing] },
    services: { streetImagery: localStreetImagery },
  });
}

async function postMessage(type, data) {
  const { props } = await screen.findByTestId("web-view");
  await act(async () =>
    props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }),
  );
}

const callAction = (actionId, ...args) =>
  postMessage("$$native_action", { actionId, args });

/** Returns the props that last crossed the bridge. */
function getPageProps() {
  const [script] = mockInjectJavaScript.mock.calls.findLast(([text]) =>
    text.includes("$$props"),
  );
  return JSON.parse(script.match(/\{"detail".*\}/)[0]).detail.data.props;
}

async function loadPage() {
  await callAction("onReady");
  await postMessage("$$register_dom_imperative_handle_props", ["zoomView"]);
  await callAction("onImageResult", getPageProps().image.id, "shown");
}

describe("Street View", () => {
  it("says so when there is no imagery", async () => {
    await openStreetView(remoteListing);
    expect(await screen.findByText("No street imagery here")).toBeOnTheScreen();
  });

  it("opens the nearest image, facing the listing", async () => {
    await openStreetView(cafe);
    await loadPage();
    const { image, defaultView } = getPageProps();
    expect(image.id).toBe("state-3");
    expect(defaultView.heading).toBe(getBearingDegrees(image, cafe));
  });

  it("returns to the current image when a step fails", async () => {
    await openStreetView(cafe);
    await loadPage();
    await callAction("onStep", "junction");
    expect(getPageProps().image.id).toBe("junction");
    await callAction("onImageResult", "junction", "failed");
    expect(getPageProps().image.id).toBe("state-3");
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it("sends no props while the view turns", async () => {
    await openStreetView(cafe);
    await loadPage();
    mockInjectJavaScript.mockClear();
    await callAction("onViewConeChange", { heading: 10, spanDegrees: 50 });
    expect(screen.getByTestId("view-cone")).toBeOnTheScreen();
    expect(mockInjectJavaScript).not.toHaveBeenCalledWith(
      expect.stringContaining("$$props"),
    );
  });

  it("controls a new WebView, with the same view, after a visit to a listing", async () => {
    await openStreetView(cafe);
    await loadPage();
    await callAction("onViewConeChange", { heading: 222, spanDegrees: 50 });
    await callAction("onOpenListing", giftShop.id);
    expect(
      screen.queryByTestId("web-view", { includeHiddenElements: true }),
    ).toBeNull();

    fireEvent.press(screen.getByRole("button", { name: "Back" }));
    await loadPage();
    expect(getPageProps().defaultView.heading).toBe(222);
    fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
    expect(mockInjectJavaScript).toHaveBeenLastCalledWith(
      "window._domRefProxy.zoomView(1)",
    );
  });

  it("controls the new WebView after a retry from the plain picture", async () => {
    await openStreetView(cafe);
    await loadPage();
    await callAction("onImageResult", getPageProps().image.id, "unsupported");
    fireEvent.press(screen.getByRole("button", { name: "Try again" }));
    await loadPage();
    fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
    expect(mockInjectJavaScript).toHaveBeenLastCalledWith(
      "window._domRefProxy.zoomView(1)",
    );
  });

  it("keeps markers below the header when a notice makes it taller", async () => {
    await openStreetView(cafe);
    await loadPage();
    await act(async () =>
      fireEvent(
        screen.getByRole("button", { name: "Close Street View" }),
        "layout",
        { nativeEvent: { layout: { height: 130 } } },
      ),
    );
    expect(getPageProps().overlay.insets.top).toBeGreaterThan(130);
  });

  it("shows a plain picture when the WebView stays blank", async () => {
    // Fake timers would stall the rest of the app, so only this delay is shortened.
    const originalSetTimeout = setTimeout;
    globalThis.setTimeout = (callback, delayMs, ...args) =>
      originalSetTimeout(
        callback,
        delayMs === READY_TIMEOUT_MS ? 0 : delayMs,
        ...args,
      );
    try {
      await openStreetView(cafe);
      expect(
        await screen.findByLabelText("Still picture of the street"),
      ).toBeOnTheScreen();
    } finally {
      globalThis.setTimeout = originalSetTimeout;
    }
  });
});
