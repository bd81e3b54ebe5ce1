// Runs image work in a child process that exits when idle. Decoding leaves over 100 MB with the
// allocator, which only an exit returns, and a decoder that crashes must not take the server with it.

import { fork } from "node:child_process";
import { once } from "node:events";

import pLimit from "p-limit";

import { HttpError } from "./httpError.js";

const ENTRY_URL = new URL("imageSubprocessEntry.js", import.meta.url);
const IDLE_TIMEOUT_MS = 10_000;

const limitCalls = pLimit(1);
let child = null;
let idleTimer = null;

async function sendCall(call) {
  if (!child?.connected) {
    child = fork(ENTRY_URL, { execArgv: [], serialization: "advanced" });
  }
  const listeners = new AbortController();
  const { signal } = listeners;
  child.channel.ref();
  child.ref();
  child.send(call);
  try {
    const [reply] = await Promise.race([
      once(child, "message", { signal }),
      once(child, "disconnect", { signal }),
    ]);
    return (
      reply ?? {
        error: { message: "The image subprocess exited during a call." },
      }
    );
  } finally {
    listeners.abort();
    // An idle child must not keep a finished command alive.
    child.channel?.unref();
    child.unref();
  }
}

function stopIdleChild() {
  if (child.connected) {
    child.disconnect();
  }
}

/** Calls the export `exportName` of `moduleUrl` with `args`, one call at a time. Arguments and result are cloned. */
export function callInImageSubprocess(moduleUrl, exportName, ...args) {
  return limitCalls(async () => {
    clearTimeout(idleTimer);
    const { result, error } = await sendCall({
      moduleUrl: String(moduleUrl),
      exportName,
      args,
    });
    idleTimer = setTimeout(stopIdleChild, IDLE_TIMEOUT_MS).unref();
    if (error) {
      throw error.status
        ? new HttpError(error.status, error.message, error.details)
        : new Error(error.message);
    }
    return result;
  });
}
