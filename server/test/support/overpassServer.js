// A local HTTP server that responds as the Overpass API does, with the stand-in's places.

import { once } from "node:events";

import express from "express";

import { createLocalOpenMapData } from "../../../dev/standIns/localOpenMapData.js";

const QUERY_PATTERN =
  /^\[out:json\]\[timeout:\d+\];(node|way|relation)\((\d+)\);out center;$/;

async function answerQuery(request, response) {
  const [, type, id] = QUERY_PATTERN.exec(request.body.data) ?? [];
  if (request.get("User-Agent") === "node") {
    response.sendStatus(406);
  } else if (!type) {
    response.sendStatus(400);
  } else {
    const element = await createLocalOpenMapData().fetchElement(
      `${type}/${id}`,
    );
    response.json({ version: 0.6, elements: element ? [element] : [] });
  }
}

/** `overrideNextReply(sendReply)` lets `sendReply(response)` answer the next request. */
export async function startOverpassServer() {
  const overrides = [];
  const server = express()
    .post("/api/interpreter", express.urlencoded(), (request, response) =>
      overrides.length > 0
        ? overrides.shift()(response)
        : answerQuery(request, response),
    )
    .listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `http://127.0.0.1:${server.address().port}/api/interpreter`,
    overrideNextReply: (sendReply) => overrides.push(sendReply),
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
