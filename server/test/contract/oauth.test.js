// The authorization code flow with PKCE.

import { mock } from "node:test";

import { expect } from "chai";

import { MINUTE_MS } from "../../../constants/time.js";
import { advanceClock } from "../support/advanceClock.js";
import { countResponses, sendInParallel } from "../support/parallelRequests.js";
import { createUniqueEmail } from "../support/sessions.js";
import {
  createSignInFlow,
  getRedirectParameters,
} from "../support/signInFlow.js";
import { createTestBackend, STORAGE_TYPES } from "../support/testBackend.js";

const REGISTERED_REDIRECT_URIS = [
  "app.paseo.guide://sign-in",
  "http://app.paseo.localhost/sign-in",
];
const FOREIGN_REDIRECT_URIS = [
  "https://other.example/sign-in",
  "http://app.paseo.localhost.other.example/sign-in",
  "http://app.paseo.localhost/sign-in/",
  "app.paseo.guide://sign-in?next=other",
];

for (const storageType of STORAGE_TYPES) {
  describe(`OAuth (${storageType})`, () => {
    let backend;

    before(async () => {
      backend = await createTestBackend({ storageType });
    });
    afterEach(() => mock.reset());
    after(() => backend.close());

    describe("/auth/authorize", () => {
      for (const redirectUri of REGISTERED_REDIRECT_URIS) {
        it(`redirects to ${redirectUri} with a code and the state`, async () => {
          const flow = createSignInFlow(backend, { redirect_uri: redirectUri });
          const form = await flow.requestSignInCode(createUniqueEmail());
          const response = await flow.submitCode(form).expect(303);
          const { code } = getRedirectParameters(response);
          expect(response.headers.location).to.equal(
            `${redirectUri}?code=${code}&state=client-state`,
          );
        });
      }

      for (const redirectUri of FOREIGN_REDIRECT_URIS) {
        it(`rejects ${redirectUri} at every step`, async () => {
          const flow = createSignInFlow(backend, { redirect_uri: redirectUri });
          await flow.openEmailPage().expect(400);
          await flow.submitEmail().expect(400);
          await flow.submitCode({}).expect(400);
        });
      }

      it("rejects an unknown client without a redirect", async () => {
        await createSignInFlow(backend, { client_id: "other" })
          .openEmailPage()
          .expect(400);
      });

      for (const [description, overrides, expectedError] of [
        [
          "a missing challenge",
          { code_challenge: undefined },
          "invalid_request",
        ],
        [
          "the plain challenge method",
          { code_challenge_method: "plain" },
          "invalid_request",
        ],
        [
          "the implicit flow",
          { response_type: "token" },
          "unsupported_response_type",
        ],
      ]) {
        it(`returns ${expectedError} and the state for ${description}`, async () => {
          const response = await createSignInFlow(backend, overrides)
            .openEmailPage()
            .expect(303);
          expect(getRedirectParameters(response)).to.include({
            error: expectedError,
            state: "client-state",
          });
        });
      }

      it("allows the form to redirect to the app's scheme", async () => {
        await createSignInFlow(backend)
          .openEmailPage()
          .expect(
            "Content-Security-Policy",
            /form-action 'self' app\.paseo\.guide: /,
          );
      });

      it("sends no CORS headers", async () => {
        const { headers } = await createSignInFlow(backend)
          .openEmailPage()
          .set("Origin", backend.settings.webOrigins[0]);
        expect(headers).to.not.have.property("access-control-allow-origin");
      });
    });

    describe("/auth/token", () => {
      let flow;
      let code;

      beforeEach(async () => {
        flow = createSignInFlow(backend);
        code = await flow.requestAuthorizationCode(createUniqueEmail());
      });

      it("issues an uncached bearer token for 90 days", async () => {
        const { body } = await flow
          .exchangeCode(code)
          .expect(200)
          .expect("Cache-Control", "no-store");
        expect(body).to.include({
          token_type: "Bearer",
          expires_in: 7_776_000,
        });
      });

      it("exchanges a code once under parallel requests", async () => {
        const responses = await sendInParallel(5, () =>
          flow.exchangeCode(code),
        );
        expect(countResponses(responses)).to.deep.equal({ 200: 1, 400: 4 });
      });

      it("rejects a code after 5 minutes", async () => {
        advanceClock(5 * MINUTE_MS);
        await flow.exchangeCode(code).expect(400, /invalid_grant/);
      });

      for (const [description, overrides, expectedError] of [
        [
          "a wrong verifier",
          { code_verifier: "x".repeat(43) },
          "invalid_grant",
        ],
        ["a missing verifier", { code_verifier: undefined }, "invalid_request"],
        [
          "another redirect URI",
          { redirect_uri: REGISTERED_REDIRECT_URIS[1] },
          "invalid_grant",
        ],
        ["an unknown client", { client_id: "other" }, "invalid_client"],
        [
          "the refresh grant",
          { grant_type: "refresh_token" },
          "unsupported_grant_type",
        ],
      ]) {
        it(`returns ${expectedError} for ${description}`, async () => {
          const { body } = await flow.exchangeCode(code, overrides).expect(400);
          expect(body.error).to.equal(expectedError);
        });
      }

      it("reports an oversized body in OAuth's error form", async () => {
        const { body } = await flow
          .exchangeCode("x".repeat(200_000))
          .expect(413);
        expect(body).to.have.keys("error", "error_description");
      });
    });
  });
}
