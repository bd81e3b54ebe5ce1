// The dev entry point uses the release settings.

module.exports = require("../babel.config.cjs");
