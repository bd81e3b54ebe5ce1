// The development-only page that lists the local mailer's messages, newest first.

import escapeHtml from "escape-html";
import { Router } from "express";

import { palette } from "../../theme/palette.js";
import { LOOPBACK_ADDRESS, LOOPBACK_HOSTNAMES } from "./network.js";

export const MAIL_PAGE_PATH = "/dev/mail";

const STYLE = `
  body { max-width: 40rem; margin: auto; padding: 16px; background: ${palette.page}; color: ${palette.text}; font: 16px/1.5 system-ui; overflow-wrap: anywhere; }
  article { margin: 12px 0; padding: 16px; border: 1px solid ${palette.border}; border-radius: 18px; background: ${palette.card}; }
  h2 { margin: 0; font-size: 18px; }
  p { margin: 0; color: ${palette.muted}; }
  pre { margin: 12px 0 0; font: inherit; white-space: pre-wrap; }
  a { color: ${palette.accent}; }`;

function renderMessage({ to, subject, text, sentAt }) {
  const time = new Date(sentAt).toLocaleTimeString("en-US");
  return `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)} at ${time}</p><pre>${escapeHtml(text)}</pre></article>`;
}

function renderPage(messages, editorEmail) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Paseo development mail</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
<h1>Development mail</h1>
<p>Sign in from Settings in the app, as ${escapeHtml(editorEmail)} to edit the guide, then <a href="${MAIL_PAGE_PATH}">reload this page</a> for the code.</p>
${messages.toReversed().map(renderMessage).join("\n") || "<article>No messages yet.</article>"}
</main>
</html>`;
}

// The messages hold sign-in codes, so other devices (--lan) and other sites (DNS rebinding) may not read them.
function isLocalRequest(request) {
  return (
    request.socket.remoteAddress === LOOPBACK_ADDRESS &&
    LOOPBACK_HOSTNAMES.includes(request.hostname)
  );
}

export function createMailPageRouter({ mailer, settings }) {
  return Router().get(MAIL_PAGE_PATH, (request, response) => {
    if (!isLocalRequest(request)) {
      response
        .status(403)
        .send("Open this page at localhost, on the computer that runs Paseo.");
      return;
    }
    response
      .set("Cache-Control", "no-store")
      .send(renderPage(mailer.messages, settings.editorEmails[0]));
  });
}
