// Who is signed in.

import { useSessionStore, useTokenStore } from "../stores/sessionStore.js";

/** `profile` and `isEditor` outlast an expired token, so that a screen stays mounted under sign-in. */
export function useSession() {
  const profile = useSessionStore((state) => state.profile);
  const hasToken = useTokenStore((state) => state.token !== null);
  return {
    profile,
    isSignedIn: profile !== null && hasToken,
    isExpired: profile !== null && !hasToken,
    isEditor: profile?.role === "editor",
  };
}
