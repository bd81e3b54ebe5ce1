// Sign-in on two release server processes that share one database and one SMTP listener.

import { createHash } from "node:crypto";

import { expect } from "chai";
import request from "supertest";

import { countResponses, sendInParallel } from "./support/parallelRequests.js";
import { startServerProcess } from "./support/serverProcess.js";
import { createUniqueEmail } from "./support/sessions.js";
import { createSignInFlow, createWrongCode } from "./support/signInFlow.js";
import { startSmtpServer } from "./support/smtpServer.js";
import { createTestBackend } from "./support/testBackend.js";

describe("sign-in across server processes", () => {
  let backend;
  let smtpServer;
  let servers;
  let flow;
  let email;

  before(async () => {
    backend = await createTestBackend();
    smtpServer = await startSmtpServer();
    const startServer = () =>
      startServerProcess(backend.settings, { SMTP_URL: smtpServer.url });
    servers = await Promise.all([startServer(), startServer()]);
  });
  beforeEach(() => {
    email = createUniqueEmail();
    flow = createSignInFlow({ app: servers[0].url, mailer: smtpServer });
  });
  after(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await smtpServer.close();
    await backend.close();
  });

  function postToBothServers(requestCount, path, fields) {
    return sendInParallel(requestCount, (index) =>
      request(servers[index % servers.length].url)
        .post(path)
        .type("form")
        .send({ ...flow.authorization, ...fields }),
    );
  }

  it("delivers a working code over SMTP", async () => {
    await flow.requestToken(email);
    expect(smtpServer.messages.at(-1)).to.include({
      from: "guide@paseo.example",
      to: email,
      subject: "Your Paseo sign-in code",
    });
  });

  it("stores a keyed hash instead of the code", async () => {
    const { codeId, code } = await flow.requestSignInCode(email);
    const { rows } = await backend.pool.query(
      "SELECT code_hash FROM sign_in_codes WHERE id = $1",
      [codeId],
    );
    const unkeyedHash = createHash("sha256").update(code).digest("hex");
    expect(rows[0].code_hash).to.have.length(64).and.not.equal(unkeyedHash);
  });

  it("shares the hourly code limit", async () => {
    const responses = await postToBothServers(20, "/auth/authorize", { email });
    expect(countResponses(responses)).to.deep.equal({ 200: 5, 429: 15 });
  });

  it("shares the attempt limit", async () => {
    const { codeId, code } = await flow.requestSignInCode(email);
    const responses = await postToBothServers(20, "/auth/authorize-code", {
      codeId,
      code: createWrongCode(code),
    });
    expect(countResponses(responses)).to.deep.equal({ 422: 5, 429: 15 });
  });

  it("applies a revocation in the other process at once", async () => {
    const token = await flow.requestToken(email);
    const otherClient = request
      .agent(servers[1].url)
      .auth(token, { type: "bearer" });
    await otherClient.get("/profile").expect(200);
    await request(servers[0].url)
      .post("/auth/revoke")
      .type("form")
      .send({ token });
    await otherClient.get("/profile").expect(401);
  });
});
