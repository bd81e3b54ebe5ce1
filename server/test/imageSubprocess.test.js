// The child process that image work runs in.

import { rejects } from "node:assert/strict";

import { expect } from "chai";

import { callInImageSubprocess } from "../services/imageSubprocess.js";

const MODULE_URL = `data:text/javascript,
  export const getProcessId = () => process.pid;
  export const killProcess = () => process.kill(process.pid, "SIGKILL");`;

describe("callInImageSubprocess", () => {
  it("fails the call that crashes the child, and starts a new child for the next", async () => {
    const firstProcessId = await callInImageSubprocess(
      MODULE_URL,
      "getProcessId",
    );
    await rejects(
      callInImageSubprocess(MODULE_URL, "killProcess"),
      /exited during a call/,
    );
    expect(
      await callInImageSubprocess(MODULE_URL, "getProcessId"),
    ).not.to.equal(firstProcessId);
  });
});
