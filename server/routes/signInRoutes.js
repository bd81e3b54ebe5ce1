// The OAuth authorization server, mounted at /auth.

import { Router, urlencoded } from "express";

import { createSignInPageController } from "../controllers/signInPageController.js";
import { createTokenController } from "../controllers/tokenController.js";
import { requireAuthorizationRequest } from "../middleware/authorizationRequest.js";
import { limitRequestsPerMinute } from "../middleware/rateLimit.js";
import {
  createSignInPageErrorHandler,
  createTokenErrorHandler,
} from "../middleware/signInErrorHandlers.js";
import { setSignInPageHeaders } from "../middleware/signInPageHeaders.js";
import { FONT_PATH_BY_NAME } from "../views/signInStyles.js";

const PAGE_REQUESTS_PER_MINUTE = 300;
const TOKEN_REQUESTS_PER_MINUTE = 300;

export function createSignInRouter(dependencies) {
  const router = Router();
  const pageController = createSignInPageController(dependencies);
  const tokenController = createTokenController(dependencies);

  const pageMiddleware = [
    setSignInPageHeaders(dependencies),
    limitRequestsPerMinute(PAGE_REQUESTS_PER_MINUTE),
    urlencoded(),
    requireAuthorizationRequest(dependencies),
  ];
  router.get("/authorize", pageMiddleware, pageController.showEmailPage);
  router.post("/authorize", pageMiddleware, pageController.submitEmail);
  router.post("/authorize-code", pageMiddleware, pageController.submitCode);
  router.use(
    ["/authorize", "/authorize-code"],
    createSignInPageErrorHandler(dependencies),
  );

  const tokenMiddleware = [
    limitRequestsPerMinute(TOKEN_REQUESTS_PER_MINUTE),
    urlencoded(),
  ];
  router.post("/token", tokenMiddleware, tokenController.exchangeCode);
  router.post("/revoke", tokenMiddleware, tokenController.revokeToken);
  router.use(["/token", "/revoke"], createTokenErrorHandler(dependencies));

  for (const [name, filePath] of Object.entries(FONT_PATH_BY_NAME)) {
    router.get(`/fonts/${name}`, (_request, response) =>
      // `dotfiles` also applies to the directories that the server is installed under.
      response.sendFile(filePath, { maxAge: "30d", dotfiles: "allow" }),
    );
  }
  return router;
}
