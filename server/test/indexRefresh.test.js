// Sharing index refreshes between concurrent requests.

import { rejects } from "node:assert/strict";
import { setImmediate, setTimeout } from "node:timers/promises";

import { expect } from "chai";

import { coalesceRefreshes } from "../services/search/indexRefresh.js";

describe("coalesceRefreshes", () => {
  it("gives callers that arrive during a run one later run", async () => {
    let runCount = 0;
    const refresh = coalesceRefreshes(() => {
      runCount += 1;
      return setTimeout(10, runCount);
    });
    const firstRun = refresh();
    await setImmediate();
    expect(await Promise.all([firstRun, refresh(), refresh()])).to.deep.equal([
      1, 2, 2,
    ]);
  });

  it("runs again after a failure", async () => {
    const operations = [
      () => Promise.reject(new Error("Connection lost")),
      () => "refreshed",
    ];
    const refresh = coalesceRefreshes(() => operations.shift()());
    await rejects(refresh(), /Connection lost/);
    expect(await refresh()).to.equal("refreshed");
  });
});
