// The text that tells the developer where everything runs.

import { TEST_EDITOR_EMAIL } from "./devApp.js";
import { MAIL_PAGE_PATH } from "./mailPage.js";

function maskPassword(databaseUrl) {
  const url = new URL(databaseUrl);
  url.password &&= "YOUR_PASSWORD";
  if (url.searchParams.has("password")) {
    url.searchParams.set("password", "YOUR_PASSWORD");
  }
  return url.href;
}

function formatImportLines({ databaseUrl, mediaDirectory }) {
  if (!databaseUrl) {
    return [
      "The data is in memory: it is lost on exit, and the import commands cannot reach it.",
    ];
  }
  const variables = `DATABASE_URL="${maskPassword(databaseUrl)}" MEDIA_DIR="${mediaDirectory}"`;
  return [
    "To import into this guide, run in another terminal:",
    `  ${variables} npm run import:places -- FILE --publish`,
    `  ${variables} npm run import:street -- DIRECTORY --publish`,
  ];
}

export function formatBanner(
  { isLan, hostname, port, appPort, apiUrl },
  storage,
) {
  const phoneAdvice = isLan
    ? `open http://${hostname}:${appPort} in the development build`
    : "restart with `npm run dev -- --lan`";
  return [
    "",
    "Paseo is running. Press Ctrl-C to stop.",
    `  App      http://localhost:${appPort}`,
    `  Server   ${apiUrl}`,
    `  Mail     http://localhost:${port}${MAIL_PAGE_PATH}`,
    `  Editor   sign in as ${TEST_EDITOR_EMAIL}; the code appears here and on the mail page`,
    `  Phone    ${phoneAdvice}`,
    "",
    ...formatImportLines(storage),
    "",
  ].join("\n");
}
