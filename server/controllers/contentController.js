// Request handlers for one kind of content.

import { z } from "zod";

import { allowBlank, INSTANT_SCHEMA } from "../../utils/fieldSchemas.js";
import { STATUS_CHANGE_SCHEMA } from "../services/editorRequestSchemas.js";
import { createListCache } from "../services/listCache.js";
import { parseInput } from "../services/parseInput.js";

const LIST_QUERY_SCHEMA = z.object({
  updatedSince: allowBlank(INSTANT_SCHEMA),
});

function sendCachedList(request, response, { body, gzipBody, etag }) {
  response.set("ETag", etag).vary("Accept-Encoding");
  // `request.fresh` is false under `Cache-Control: no-cache`, which fetch adds to conditional requests.
  // A proxy may drop the weak prefix, so only the quoted part is compared.
  if (request.get("If-None-Match")?.includes(etag.slice("W/".length))) {
    response.status(304).end();
  } else if (request.acceptsEncodings("gzip")) {
    response.set("Content-Encoding", "gzip").send(gzipBody);
  } else {
    response.send(body);
  }
}

export function createContentController(contentService, kind) {
  const getEncodedList = createListCache(contentService, kind);

  return {
    async listVisibleEntries(request, response) {
      const { updatedSince } = parseInput(LIST_QUERY_SCHEMA, request.query);
      const list = await getEncodedList(updatedSince);
      response.type("json").set("Cache-Control", "no-cache");
      if (list.etag) {
        sendCachedList(request, response, list);
      } else {
        response.end(list.body);
      }
    },

    async listAllEntries(_request, response) {
      const items = await contentService.listAllEntries(kind);
      response.set("Cache-Control", "private, no-cache").json({ items });
    },

    async getEntry(request, response) {
      response.json(await contentService.getEntry(kind, request.params.id));
    },

    async createEntry(request, response) {
      const { entry, isCreated } = await contentService.createEntry(
        kind,
        request.body,
      );
      response.status(isCreated ? 201 : 200).json(entry);
    },

    async updateEntry({ params, body }, response) {
      response.json(await contentService.updateEntry(kind, params.id, body));
    },

    async deleteEntry(request, response) {
      await contentService.deleteEntry(kind, request.params.id);
      response.status(204).end();
    },

    async changeStatus(request, response) {
      const { entries, status } = parseInput(
        STATUS_CHANGE_SCHEMA,
        request.body,
      );
      response.json(await contentService.changeStatus(kind, entries, status));
    },
  };
}
