// The sign-in routes under malformed input and failing dependencies.

import { mock } from "node:test";

import { expect } from "chai";
import fc from "fast-check";
import request from "supertest";

import { DatabaseBusyError } from "../models/databaseErrors.js";
import { createSignInFlow, VISITOR_EMAIL } from "./support/signInFlow.js";
import { createTestBackend } from "./support/testBackend.js";

describe("sign-in faults", () => {
  let backend;
  let flow;

  before(async () => {
    backend = await createTestBackend();
    flow = createSignInFlow(backend);
  });
  afterEach(() => mock.reset());
  after(() => backend.close());

  function mockDatabaseFailure(methodName) {
    mock.method(backend.models.accounts.codes, methodName, () =>
      Promise.reject(new DatabaseBusyError()),
    );
  }

  it("never returns 500 when one field of a valid request is replaced", async () => {
    const validFields = {
      ...flow.authorization,
      ...(await flow.requestSignInCode()),
      email: VISITOR_EMAIL,
      grant_type: "authorization_code",
      code_verifier: "x".repeat(43),
      token: "unknown",
    };
    const property = fc.asyncProperty(
      fc.constantFrom("authorize", "authorize-code", "token", "revoke"),
      fc.constantFrom(...Object.keys(validFields)),
      fc.oneof(
        fc.jsonValue(),
        fc.constantFrom("\0", "\ud800", "a\r\nb", { toString: 1 }),
      ),
      async (route, name, value) => {
        const { status } = await request(backend.app)
          .post(`/auth/${route}`)
          .send({ ...validFields, [name]: value });
        expect(status).to.be.below(500);
      },
    );
    await fc.assert(property, { numRuns: 300 });
  });

  it("reports a database failure on a page as HTML", async () => {
    mockDatabaseFailure("insertSignInCode");
    await flow.submitEmail().expect(503).expect("Content-Type", /html/);
  });

  it("reports a database failure at the token endpoint in OAuth's error form", async () => {
    mockDatabaseFailure("deleteAuthorizationCode");
    const { body } = await flow.exchangeCode("code").expect(503);
    expect(body.error).to.equal("temporarily_unavailable");
  });
});
