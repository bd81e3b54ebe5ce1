// Handles the two sign-in forms. An expected failure shows the same form again with its message.

import { redirectToClient } from "../middleware/authorizationRequest.js";
import { createAuthorizationCodeService } from "../services/authorizationCodeService.js";
import { HttpError } from "../services/httpError.js";
import {
  CODE_FORM_SCHEMA,
  EMAIL_FORM_SCHEMA,
} from "../services/oauthSchemas.js";
import { parseInput } from "../services/parseInput.js";
import { createSignInCodeService } from "../services/signInCodeService.js";
import { renderCodePage, renderEmailPage } from "../views/signInPages.js";

function getStringField(body, name) {
  return typeof body[name] === "string" ? body[name] : "";
}

function isFromCodePage(body) {
  return body.codeId !== undefined;
}

/** Wraps `handleForm` so that an HttpError renders the submitted form again, with its values. */
function catchFormErrors(handleForm) {
  return async (request, response) => {
    try {
      await handleForm(request, response);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const renderPage = isFromCodePage(request.body)
        ? renderCodePage
        : renderEmailPage;
      const html = renderPage({
        authorization: request.authorization,
        email: getStringField(request.body, "email"),
        codeId: getStringField(request.body, "codeId"),
        errorMessage: error.message,
      });
      response.status(error.status).send(html);
    }
  };
}

export function createSignInPageController(dependencies) {
  const signInCodeService = createSignInCodeService(dependencies);
  const authorizationCodeService = createAuthorizationCodeService(dependencies);

  function showEmailPage({ authorization }, response) {
    response.send(renderEmailPage({ authorization, email: "" }));
  }

  async function submitEmail({ authorization, body }, response) {
    const { email, idempotencyKey } = parseInput(EMAIL_FORM_SCHEMA, body);
    const codeId = await signInCodeService.sendCode({
      email,
      idempotencyKey,
      codeChallenge: authorization.code_challenge,
    });
    response.send(
      renderCodePage({
        authorization,
        email,
        codeId,
        isResent: isFromCodePage(body),
      }),
    );
  }

  async function submitCode({ authorization, body }, response) {
    const codeChallenge = authorization.code_challenge;
    const email = await signInCodeService.verifyCode({
      ...parseInput(CODE_FORM_SCHEMA, body),
      codeChallenge,
    });
    const code = await authorizationCodeService.issueCode({
      email,
      redirectUri: authorization.redirect_uri,
      codeChallenge,
    });
    redirectToClient(response, authorization, { code });
  }

  return {
    showEmailPage,
    submitEmail: catchFormErrors(submitEmail),
    submitCode: catchFormErrors(submitCode),
  };
}
