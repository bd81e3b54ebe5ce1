// Runs the authorization code flow with PKCE in the system browser, or in a pop-up on the web.

import { makeRedirectUri, useAuthRequest } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useState } from "react";

import {
  NATIVE_REDIRECT_URI,
  OAUTH_CLIENT_ID,
  SIGN_IN_PATH,
} from "../constants/account.js";
import {
  AUTHORIZATION_URL,
  exchangeAuthorizationCode,
} from "../services/accountApi.js";
import { startSession } from "../stores/sessionActions.js";
import { showSnackbar } from "../stores/snackbarStore.js";
import { palette } from "../theme/palette.js";

const DISCOVERY = { authorizationEndpoint: AUTHORIZATION_URL };
const PROMPT_OPTIONS = {
  // The pages set no cookies, and an ephemeral session skips the iOS consent alert.
  preferEphemeralSession: true,
  // Otherwise Android closes the page when the visitor switches to their email for the code.
  showInRecents: true,
  toolbarColor: palette.page,
};

// In the web pop-up, this passes the redirect URL to the window that opened it.
maybeCompleteAuthSession();

function getErrorMessage(error) {
  if (error.code === "ERR_WEB_BROWSER_BLOCKED") {
    return "Your browser blocked the sign-in window. Allow pop-ups and try again.";
  }
  return error.isOffline
    ? error.message
    : "We couldn't sign you in. Please try again.";
}

export function useSignIn() {
  const redirectUri = makeRedirectUri({
    native: NATIVE_REDIRECT_URI,
    path: SIGN_IN_PATH,
  });
  // The request is prepared before the tap, because browsers block a pop-up that opens late.
  const [request, , promptAsync] = useAuthRequest(
    { clientId: OAUTH_CLIENT_ID, redirectUri },
    DISCOVERY,
  );
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      const result = await promptAsync(PROMPT_OPTIONS);
      if (result.type === "error") {
        throw result.error;
      }
      if (result.type === "success") {
        const token = await exchangeAuthorizationCode({
          code: result.params.code,
          codeVerifier: request.codeVerifier,
          redirectUri,
        });
        await startSession(token);
        showSnackbar("You're signed in.");
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return { isReady: request !== null, isPending, errorMessage, signIn };
}
