// Replaces the helmet defaults that would break the sign-in pages.

import { createHash } from "node:crypto";

import { contentSecurityPolicy } from "helmet";

import { NATIVE_REDIRECT_URI } from "../../constants/account.js";
import { SIGN_IN_SCRIPT } from "../views/signInScript.js";
import { SIGN_IN_STYLES } from "../views/signInStyles.js";

function getHashSource(inlineText) {
  return `'sha256-${createHash("sha256").update(inlineText).digest("base64")}'`;
}

export function setSignInPageHeaders({ settings }) {
  const setPolicy = contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
      fontSrc: ["'self'"],
      imgSrc: ["data:"],
      scriptSrc: [getHashSource(SIGN_IN_SCRIPT)],
      styleSrc: [getHashSource(SIGN_IN_STYLES)],
      // Browsers also apply form-action to the redirect that follows a form.
      formAction: [
        "'self'",
        new URL(NATIVE_REDIRECT_URI).protocol,
        ...settings.webOrigins,
      ],
    },
  });

  return (request, response, next) => {
    // The pop-up returns its result through window.opener, which this header would clear.
    response.removeHeader("Cross-Origin-Opener-Policy");
    response.set("Cache-Control", "no-store");
    setPolicy(request, response, next);
  };
}
