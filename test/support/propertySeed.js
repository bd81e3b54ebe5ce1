// Fixes the fast-check seed so that property tests are repeatable.

import fc from "fast-check";

fc.configureGlobal({ seed: 93101, numRuns: 200 });
