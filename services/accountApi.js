// Requests for tokens, the profile, bookmarks and redemptions.

import { OAUTH_CLIENT_ID } from "../constants/account.js";
import { apiClient } from "./apiClient.js";

export const AUTHORIZATION_URL = apiClient.getUri({ url: "/auth/authorize" });

// expo-auth-session's own token requests have no timeout and ignore the HTTP status.
function postOAuthForm(path, parameters) {
  const form = new URLSearchParams({
    client_id: OAUTH_CLIENT_ID,
    ...parameters,
  });
  return apiClient.post(path, form.toString(), {
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
  });
}

/** Returns the bearer token. */
export async function exchangeAuthorizationCode({
  code,
  codeVerifier,
  redirectUri,
}) {
  const { data } = await postOAuthForm("/auth/token", {
    grant_type: "authorization_code",
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  return data.access_token;
}

export async function revokeToken(token) {
  await postOAuthForm("/auth/revoke", { token });
}

export async function fetchProfile(token) {
  const { data } = await apiClient.get("/profile", {
    headers: { Authorization: `Bearer ${token}` },
  });
  return data;
}

/** Returns the updated profile. */
export async function putPreferences(preferences) {
  const { data } = await apiClient.put("/profile", preferences);
  return data;
}

export async function deleteProfile() {
  await apiClient.delete("/profile");
}

/** Returns all the account's bookmarks after `{ add, remove }`. */
export async function putBookmarkChanges(changes) {
  const { data } = await apiClient.put("/bookmarks", changes);
  return data.items;
}

export async function postRedemption(redemption) {
  await apiClient.post("/redemptions", redemption);
}
