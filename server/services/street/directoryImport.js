// Imports every photo in a directory tree and reports what happened to each file.

import { readdir, stat } from "node:fs/promises";
import path from "node:path";

import { CITY_NAME } from "../../../constants/city.js";
import { isInsideCity } from "../../../utils/geo.js";
import { getProjectionWarning } from "../../../utils/streetImageText.js";
import { HttpError } from "../httpError.js";
import { ingestStreetPhoto } from "./photoPipeline.js";

// What macOS and Windows add to directories, memory cards and archives.
const SYSTEM_NAME_PATTERN =
  /^(\..*|__MACOSX|Icon\r|(eh)?thumbs\.db|desktop\.ini|\$RECYCLE\.BIN|System Volume Information|.*Zone\.Identifier)$/i;
const { compare: compareNames } = new Intl.Collator("en", { numeric: true });

/** Returns the paths of the files under `directory`, in name order, without system files. */
export async function listPhotoPaths(directory) {
  const entries = (await readdir(directory, { withFileTypes: true }))
    .filter(({ name }) => !SYSTEM_NAME_PATTERN.test(name))
    .sort((first, second) => compareNames(first.name, second.name));
  const filePaths = [];
  for (const entry of entries) {
    const entryPath = path.join(directory, entry.name);
    filePaths.push(
      entry.isDirectory() ? await listPhotoPaths(entryPath) : entryPath,
    );
  }
  return filePaths.flat();
}

function listWarnings(row) {
  return [
    !isInsideCity(row) &&
      `Its position, ${row.lat.toFixed(5)}, ${row.lng.toFixed(5)}, is outside ${CITY_NAME}.`,
    row.heading === null &&
      "It has no heading, so it shows no markers until an editor turns it.",
    getProjectionWarning(row),
  ].filter(Boolean);
}

async function applyOptions({ models }, row, { credit, shouldPublish }) {
  const changes = {
    status: shouldPublish ? "published" : row.status,
    credit: credit ?? row.credit,
  };
  const updatedRow =
    (changes.status !== row.status || changes.credit !== row.credit) &&
    (await models.streetImages.updateUneditedImport(row.id, changes));
  if (!updatedRow) {
    return { outcome: "duplicate", row };
  }
  return {
    outcome: changes.status === row.status ? "credited" : "published",
    row: updatedRow,
  };
}

/**
 * Returns `{ outcome, row?, reason?, warnings? }`. The outcome is one of `ingestStreetPhoto`, "refused", or
 * "published" or "credited" for an unedited image of an earlier import. A database or disk failure throws.
 */
export async function importPhotoFile(
  dependencies,
  filePath,
  { credit, shouldPublish },
) {
  try {
    if (!(await stat(filePath)).isFile()) {
      return { outcome: "refused", reason: "This is not a regular file." };
    }
    const { outcome, row } = await ingestStreetPhoto(dependencies, filePath, {
      credit,
      status: shouldPublish ? "published" : "draft",
      isUneditedImport: true,
    });
    if (outcome === "created") {
      return { outcome, row, warnings: listWarnings(row) };
    }
    return row
      ? await applyOptions(dependencies, row, { credit, shouldPublish })
      : { outcome };
  } catch (error) {
    if (error instanceof HttpError) {
      const reason =
        error.status === 415
          ? "This is not a picture in JPEG, PNG, WebP or HEIC format."
          : error.message;
      return { outcome: "refused", reason };
    }
    if (error.path === filePath) {
      return {
        outcome: "refused",
        reason: `This file can't be read (${error.code}).`,
      };
    }
    throw error;
  }
}
