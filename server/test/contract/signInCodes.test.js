// The emailed sign-in code: delivery, expiry and limits.

import { mock } from "node:test";

import { expect } from "chai";

import { HOUR_MS, MINUTE_MS } from "../../../constants/time.js";
import { advanceClock } from "../support/advanceClock.js";
import { createUniqueEmail } from "../support/sessions.js";
import { createSignInFlow, createWrongCode } from "../support/signInFlow.js";
import { createTestBackend, STORAGE_TYPES } from "../support/testBackend.js";
import { countResponses, sendInParallel } from "../support/parallelRequests.js";

for (const storageType of STORAGE_TYPES) {
  describe(`sign-in codes (${storageType})`, () => {
    let backend;
    let flow;
    let email;

    before(async () => {
      backend = await createTestBackend({ storageType });
    });
    beforeEach(() => {
      email = createUniqueEmail();
      flow = createSignInFlow(backend);
    });
    afterEach(() => mock.reset());
    after(() => backend.close());

    function submitWrongCodes(form, attemptCount) {
      return sendInParallel(attemptCount, () =>
        flow.submitCode({ ...form, code: createWrongCode(form.code) }),
      );
    }

    it("trims and lower-cases the address", async () => {
      await flow.submitEmail("  Ana@Paseo.Example ").expect(200);
      expect(backend.mailer.messages.at(-1).to).to.equal("ana@paseo.example");
    });

    for (const invalidEmail of [
      "",
      "ana",
      "a@paseo.example,b@paseo.example",
      "a@paseo.example\r\nBcc: b@paseo.example",
      "a\0@paseo.example",
    ]) {
      it(`rejects the address ${JSON.stringify(invalidEmail)}`, async () => {
        await flow
          .submitEmail(invalidEmail)
          .expect(422, /Enter an email address/);
      });
    }

    it("escapes the submitted address", async () => {
      const { text } = await flow.submitEmail('"><script>alert(1)</script>');
      expect(text)
        .to.include("&quot;&gt;&lt;script&gt;")
        .and.not.include("<script>alert");
    });

    it("renders the same page for known and unknown addresses", async () => {
      const removeRandomFields = ({ text }) =>
        text.replace(/name="(codeId|idempotencyKey)" value=".+?"/g, "");
      const unknownResponse = await flow.submitEmail(email);
      await flow.requestToken(email);
      const knownResponse = await flow.submitEmail(email);
      expect(removeRandomFields(knownResponse)).to.equal(
        removeRandomFields(unknownResponse),
      );
    });

    it("accepts a code pasted with spaces", async () => {
      const { codeId, code } = await flow.requestSignInCode(email);
      await flow
        .submitCode({ codeId, code: ` ${code.slice(0, 3)} ${code.slice(3)} ` })
        .expect(303);
    });

    it("rejects a wrong code", async () => {
      const form = await flow.requestSignInCode(email);
      await flow
        .submitCode({ ...form, code: createWrongCode(form.code) })
        .expect(422, /isn&#39;t right/);
    });

    it("rejects a code that another authorization request asked for", async () => {
      const form = await flow.requestSignInCode(email);
      await createSignInFlow(backend).submitCode(form).expect(422);
    });

    it("accepts a code once under parallel requests", async () => {
      const form = await flow.requestSignInCode(email);
      const responses = await sendInParallel(5, () => flow.submitCode(form));
      expect(countResponses(responses)).to.deep.equal({ 303: 1, 422: 4 });
    });

    it("accepts a code after 9 minutes", async () => {
      const form = await flow.requestSignInCode(email);
      advanceClock(9 * MINUTE_MS);
      await flow.submitCode(form).expect(303);
    });

    it("rejects a code after 10 minutes", async () => {
      const form = await flow.requestSignInCode(email);
      advanceClock(10 * MINUTE_MS);
      await flow.submitCode(form).expect(422, /has expired/);
    });

    it("accepts the correct code on attempt 5", async () => {
      const form = await flow.requestSignInCode(email);
      await submitWrongCodes(form, 4);
      await flow.submitCode(form).expect(303);
    });

    it("rejects the correct code on attempt 6", async () => {
      const form = await flow.requestSignInCode(email);
      await submitWrongCodes(form, 5);
      await flow.submitCode(form).expect(429, /allows 5 tries/);
    });

    it("sends 5 codes to one address under parallel requests", async () => {
      const responses = await sendInParallel(12, () => flow.submitEmail(email));
      expect(countResponses(responses)).to.deep.equal({ 200: 5, 429: 7 });
    });

    it("stays on the code page when a resend is refused", async () => {
      const { codeId } = await flow.requestSignInCode(email);
      await sendInParallel(4, () => flow.submitEmail(email));
      await flow.submitEmail(email, { codeId }).expect(429, /Check your email/);
    });

    it("sends one email for a form that is submitted repeatedly", async () => {
      await sendInParallel(3, () =>
        flow.submitEmail(email, { idempotencyKey: "key-1" }).expect(200),
      );
      expect(
        backend.mailer.messages.filter(({ to }) => to === email),
      ).to.have.length(1);
    });

    it("resets the limit of an address after an hour", async () => {
      await sendInParallel(5, () => flow.submitEmail(email));
      advanceClock(HOUR_MS);
      await flow.submitEmail(email).expect(200);
    });

    describe("when the mailer fails", () => {
      beforeEach(() => {
        mock.method(backend.mailer, "sendMessage", () =>
          Promise.reject(new Error("ECONNECTION")),
        );
      });

      it("reports the failure and keeps the address", async () => {
        const { text } = await flow
          .submitEmail(email)
          .expect(502, /send the email/);
        expect(text).to.include(`value="${email}"`);
      });

      it("does not count the unsent codes", async () => {
        await sendInParallel(5, () => flow.submitEmail(email));
        mock.reset();
        await flow.submitEmail(email).expect(200);
      });
    });
  });
}
