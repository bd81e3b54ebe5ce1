// The editor's operations on street images.

import {
  STREET_IMAGE_SCHEMA,
  STREET_UPLOAD_SCHEMA,
} from "../../../utils/streetImageSchema.js";
import { ID_SCHEMA, UPDATE_SCHEMA } from "../editorRequestSchemas.js";
import { HttpError } from "../httpError.js";
import { parseInput } from "../parseInput.js";
import { writePhotoFilesInSubprocess } from "./photoFiles.js";
import { ingestStreetPhoto } from "./photoPipeline.js";
import { toEditorImage } from "./streetImageViews.js";
import { createStreetMedia } from "./streetMedia.js";

const NOT_FOUND_MESSAGE = "This street image no longer exists.";
const CONFLICT_MESSAGE = "This street image has changed since you opened it.";

export function createStreetImageService({ models, settings }) {
  const { streetImages } = models;
  const toImage = (row) => toEditorImage(row, settings);

  async function getExistingRow(id) {
    const parsedId = ID_SCHEMA.safeParse(id);
    const row =
      parsedId.success && (await streetImages.findById(parsedId.data));
    if (!row) {
      throw new HttpError(404, NOT_FOUND_MESSAGE);
    }
    return row;
  }

  return {
    listImages: async () => (await streetImages.listAll()).map(toImage),

    getImage: async (id) => toImage(await getExistingRow(id)),

    /** Returns `{ image, isCreated }`. The same file again returns the stored image, unchanged. */
    async uploadImage(buffer, input) {
      const { outcome, row } = await ingestStreetPhoto(
        { models, settings },
        buffer,
        {
          ...parseInput(STREET_UPLOAD_SCHEMA, input),
          status: "draft",
          isUneditedImport: false,
        },
        writePhotoFilesInSubprocess,
      );
      return { image: toImage(row), isCreated: outcome === "created" };
    },

    /** Throws 409 unless `input.updatedAt` is the stored one. */
    async updateImage(id, input) {
      const fields = parseInput(STREET_IMAGE_SCHEMA, input);
      const updatedAt = new Date(parseInput(UPDATE_SCHEMA, input).updatedAt);
      const previous = await getExistingRow(id);
      const row = await streetImages.update(previous.id, {
        ...fields,
        updatedAt,
      });
      if (!row) {
        throw new HttpError(409, CONFLICT_MESSAGE, {
          current: toImage(await getExistingRow(id)),
        });
      }
      return toImage(row);
    },

    /** Like the content service's `changeStatus`. */
    async changeStatus(entries, status) {
      const rows = await streetImages.updateStatuses(entries, status);
      const remainingIds = new Set(entries.map(({ id }) => id));
      rows.forEach(({ id }) => remainingIds.delete(id));
      const staleRows = await streetImages.findByIds([...remainingIds]);
      staleRows.forEach(({ id }) => remainingIds.delete(id));
      return {
        items: rows.map(toImage),
        failures: [
          ...staleRows.map((row) => ({
            id: row.id,
            message: CONFLICT_MESSAGE,
            current: toImage(row),
          })),
          ...[...remainingIds].map((id) => ({
            id,
            message: NOT_FOUND_MESSAGE,
          })),
        ],
      };
    },

    async deleteImage(id) {
      await createStreetMedia({ models, settings }).deleteImage(
        await getExistingRow(id),
      );
    },
  };
}
