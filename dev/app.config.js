// The dev entry point uses the release settings.

export { default } from "../app.config.js";
