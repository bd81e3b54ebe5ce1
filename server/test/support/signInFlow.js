// Drives the sign-in pages and the token endpoint over HTTP, one step at a time.

import { createHash, randomBytes } from "node:crypto";

import request from "supertest";

import { NATIVE_REDIRECT_URI } from "../../../constants/account.js";

export const VISITOR_EMAIL = "visitor@paseo.example";

export function readEmailedCode({ text }) {
  return text.match(/\b\d{6}\b/)[0];
}

export function createWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

export function getRedirectParameters(response) {
  return Object.fromEntries(new URL(response.headers.location).searchParams);
}

/** `app` is an Express app or a server URL. `overrides` replace authorization request parameters. */
export function createSignInFlow({ app, mailer }, overrides = {}) {
  const codeVerifier = randomBytes(32).toString("base64url");
  const authorization = {
    response_type: "code",
    client_id: "paseo",
    redirect_uri: NATIVE_REDIRECT_URI,
    state: "client-state",
    code_challenge: createHash("sha256")
      .update(codeVerifier)
      .digest("base64url"),
    code_challenge_method: "S256",
    ...overrides,
  };

  function postForm(path, fields) {
    return request(app).post(path).type("form").send(fields);
  }

  function openEmailPage() {
    return request(app).get("/auth/authorize").query(authorization);
  }

  function submitEmail(email = VISITOR_EMAIL, otherFields = {}) {
    return postForm("/auth/authorize", {
      ...authorization,
      email,
      ...otherFields,
    });
  }

  function submitCode(fields) {
    return postForm("/auth/authorize-code", { ...authorization, ...fields });
  }

  /** Returns the fields of a correctly filled code form. */
  async function requestSignInCode(email) {
    const { text } = await submitEmail(email).expect(200);
    return {
      codeId: text.match(/name="codeId" value="(.+?)"/)[1],
      code: readEmailedCode(mailer.messages.at(-1)),
    };
  }

  async function requestAuthorizationCode(email) {
    const response = await submitCode(await requestSignInCode(email)).expect(
      303,
    );
    return getRedirectParameters(response).code;
  }

  function exchangeCode(code, parameters = {}) {
    return postForm("/auth/token", {
      grant_type: "authorization_code",
      client_id: authorization.client_id,
      redirect_uri: authorization.redirect_uri,
      code_verifier: codeVerifier,
      code,
      ...parameters,
    });
  }

  async function requestToken(email) {
    const { body } = await exchangeCode(
      await requestAuthorizationCode(email),
    ).expect(200);
    return body.access_token;
  }

  return {
    authorization,
    openEmailPage,
    submitEmail,
    submitCode,
    requestSignInCode,
    requestAuthorizationCode,
    exchangeCode,
    requestToken,
  };
}
