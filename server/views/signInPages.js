// The HTML of the sign-in pages. URLs are relative to /auth/, so a proxy may add a path prefix.

import { randomUUID } from "node:crypto";

import escapeHtml from "escape-html";

import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from "../../constants/account.js";
import { CITY_NAME } from "../../constants/city.js";
import { SIGN_IN_SCRIPT } from "./signInScript.js";
import { SIGN_IN_STYLES } from "./signInStyles.js";

function renderLayout(title, contentHtml) {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Paseo</title>
  <link rel="icon" href="data:,">
  <style>${SIGN_IN_STYLES}</style>
  <script>${SIGN_IN_SCRIPT}</script>
</head>
<body>
  <header><p>Paseo · ${CITY_NAME}</p></header>
  <main><h1>${title}</h1>${contentHtml}</main>
</body>
</html>`;
}

function renderHiddenInputs(fields) {
  return Object.entries(fields)
    .map(
      ([name, value]) =>
        `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`,
    )
    .join("");
}

function renderField({ name, label, attributesHtml, errorMessage }) {
  const errorAttributesHtml = errorMessage
    ? 'aria-invalid="true" aria-describedby="error"'
    : "";
  const errorHtml = errorMessage
    ? `<p id="error" class="error" role="alert">${escapeHtml(errorMessage)}</p>`
    : "";
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" required autofocus ${attributesHtml} ${errorAttributesHtml}>
    ${errorHtml}`;
}

export function renderEmailPage({ authorization, email, errorMessage }) {
  const fieldHtml = renderField({
    name: "email",
    label: "Email address",
    attributesHtml: `type="email" autocomplete="email" autocapitalize="none" value="${escapeHtml(email)}"`,
    errorMessage,
  });
  return renderLayout(
    "Sign in",
    `<p>We'll email you a code. There is no password to remember.</p>
    <form method="post" action="authorize">
      ${renderHiddenInputs({ ...authorization, idempotencyKey: randomUUID() })}${fieldHtml}
      <button type="submit">Send code</button>
    </form>
    <p class="note">New here? Signing in creates your free account. We use your address only to sign you in.</p>`,
  );
}

export function renderCodePage({
  authorization,
  email,
  codeId,
  isResent,
  errorMessage,
}) {
  const fieldHtml = renderField({
    name: "code",
    label: "Sign-in code",
    attributesHtml:
      'type="text" inputmode="numeric" autocomplete="one-time-code"',
    errorMessage,
  });
  const emailPageUrl = `authorize?${new URLSearchParams(authorization)}`;
  return renderLayout(
    "Check your email",
    `<p>We sent ${isResent ? "a new" : "a"} ${SIGN_IN_CODE_LENGTH}-digit code to <strong>${escapeHtml(email)}</strong>.
      It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.</p>
    <form method="post" action="authorize-code">
      ${renderHiddenInputs({ ...authorization, email, codeId, idempotencyKey: randomUUID() })}${fieldHtml}
      <button type="submit">Sign in</button>
      <button type="submit" class="secondary" formaction="authorize" formnovalidate>Send a new code</button>
    </form>
    <a class="secondary" href="${escapeHtml(emailPageUrl)}">Use a different address</a>`,
  );
}

export function renderErrorPage(errorMessage) {
  return renderLayout(
    "We couldn't sign you in",
    `<p class="error" role="alert">${escapeHtml(errorMessage)}</p>
    <p>Close this page and try again from Paseo.</p>`,
  );
}
