// Sign-in, session expiry and sign-out on a phone. expo-auth-session runs unmocked.

import { createHash } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";

import { readToken } from "../../services/tokenStorage";
import { createMockAccount, storeSession } from "../support/mockAccount.js";
import { pressButton } from "../support/pressButton.js";
import { renderApp } from "../support/renderApp.js";

jest.mock("expo-web-browser", () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => {
  const nodeCrypto = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: () => nodeCrypto.randomUUID(),
    getRandomValues: (array) => nodeCrypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      nodeCrypto.createHash("sha256").update(text).digest(encoding),
  };
});

const respondUnauthorized = () => ({
  status: 401,
  data: { message: "Sign in to continue." },
});
const BOOKMARK = {
  targetType: "listing",
  targetId: "listing-1",
  name: "Old Diner",
  createdAt: "2027-01-01T00:00:00.000Z",
};

function getAuthorizationParameters() {
  return Object.fromEntries(
    new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams,
  );
}

/** Android delivers the redirect as a link, so the navigator receives it too. */
function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async () => {
    const { redirect_uri, state } = getAuthorizationParameters();
    const url = `${redirect_uri}?${new URLSearchParams({ state, ...parameters })}`;
    if (Platform.OS === "android") {
      const [, handleLink] = Linking.addEventListener.mock.lastCall;
      handleLink({ url });
    }
    return { type: "success", url };
  });
}

async function signInFromSettings(api) {
  const result = await renderApp({ path: "settings", api });
  await pressButton(/Keep your bookmarks/);
  await pressButton("Continue with email");
  return result;
}

beforeEach(() => mockRedirect({ code: "authorization-code" }));

describe("sign-in", () => {
  it("stores the token in the secure store and returns to the previous screen", async () => {
    await signInFromSettings(createMockAccount().api);
    await screen.findByRole("button", { name: "Sign out" });
    expect(await readToken()).toBe("issued-token");
  });

  it("exchanges the code with the verifier of its challenge", async () => {
    const { requests } = await signInFromSettings(createMockAccount().api);
    await screen.findByText("Signed in");
    const tokenForm = new URLSearchParams(
      requests.find(({ url }) => url === "/auth/token").data,
    );
    expect(getAuthorizationParameters()).toMatchObject({
      client_id: "paseo",
      redirect_uri: "app.paseo.guide://sign-in",
      code_challenge: createHash("sha256")
        .update(tokenForm.get("code_verifier"))
        .digest("base64url"),
    });
  });

  it("keeps the browser open while the visitor reads their email", async () => {
    await signInFromSettings(createMockAccount().api);
    await screen.findByText("Signed in");
    expect(openAuthSessionAsync.mock.lastCall[2]).toMatchObject({
      showInRecents: true,
    });
  });

  it("rejects a redirect with another state", async () => {
    mockRedirect({ code: "authorization-code", state: "forged" });
    await signInFromSettings(createMockAccount().api);
    await screen.findByText("We couldn't sign you in. Please try again.");
    expect(await readToken()).toBeNull();
  });

  it("explains a redirect that arrives after a restart", async () => {
    await renderApp({ path: "sign-in?code=authorization-code&state=old" });
    expect(screen.getByText("Signing in didn't finish")).toBeVisible();
  });

  it("adopts the preferences of an existing account", async () => {
    await signInFromSettings(createMockAccount({ units: "C" }).api);
    expect(
      await screen.findByRole("radio", { name: /°C/, checked: true }),
    ).toBeVisible();
  });

  it("uploads the device's preferences to a new account", async () => {
    const account = createMockAccount({ hasPreferences: false });
    await renderApp({ path: "settings", api: account.api });
    fireEvent.press(screen.getByRole("radio", { name: /°C/ }));
    await pressButton(/Keep your bookmarks/);
    await pressButton("Continue with email");
    await waitFor(() => expect(account.profile.units).toBe("C"));
  });
});

describe("stored session", () => {
  it("survives an offline launch", async () => {
    await storeSession();
    await renderApp({ path: "settings", guide: null });
    expect(screen.getByText("Signed in")).toBeVisible();
  });

  it("does not send a Keychain token that outlived an uninstall", async () => {
    await storeSession();
    await AsyncStorage.clear();
    const { requests } = await renderApp({ path: "settings" });
    expect(requests[0].headers.Authorization).toBeUndefined();
  });

  it("is deleted from the secure store by an offline sign-out", async () => {
    await storeSession();
    await renderApp({ path: "settings", guide: null });
    await pressButton("Sign out");
    await pressButton("Sign out now");
    await screen.findByText("You're signed out.");
    expect(await readToken()).toBeNull();
  });
});

describe("expired session", () => {
  async function expireAndSignIn(nextAccount) {
    const firstAccount = await storeSession();
    firstAccount.bookmarks = [BOOKMARK];
    await renderApp({ path: "bookmarks", api: firstAccount.api });
    await screen.findByText(BOOKMARK.name);

    const getProfile = jest
      .fn(nextAccount.api["GET /profile"])
      .mockImplementationOnce(respondUnauthorized);
    await renderApp({
      path: "bookmarks",
      api: { ...nextAccount.api, "GET /profile": getProfile },
    });
    await pressButton("Continue with email");
    await screen.findByText("Nothing saved yet");
  }

  it("does not restore a bookmark that another device removed", async () => {
    const sameAccount = createMockAccount();
    await expireAndSignIn(sameAccount);
    expect(sameAccount.bookmarks).toEqual([]);
  });

  it("does not copy its bookmarks into another account", async () => {
    const otherAccount = createMockAccount({ id: "account-2" });
    await expireAndSignIn(otherAccount);
    expect(otherAccount.bookmarks).toEqual([]);
  });
});
