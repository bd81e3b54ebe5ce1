// Collects a browser context's uncaught errors, console errors and console warnings.

// Chromium's own reports of failed requests, and of software rendering.
const BROWSER_MESSAGE_PATTERN =
  /^Failed to load resource|GL Driver Message|software WebGL/;

/** Returns a list that grows as problems occur. */
export function collectConsoleProblems(context) {
  const problems = [];
  context.on("weberror", (webError) => problems.push(String(webError.error())));
  context.on("console", (message) => {
    if (
      ["error", "warning"].includes(message.type()) &&
      !BROWSER_MESSAGE_PATTERN.test(message.text())
    ) {
      problems.push(message.text());
    }
  });
  return problems;
}
