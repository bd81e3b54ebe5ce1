// Receives one multipart file into memory, so a refused or interrupted upload leaves nothing on disk.

import multer, { memoryStorage } from "multer";

import { BYTES_PER_KB, BYTES_PER_MB } from "../../constants/limits.js";
import { HttpError } from "../services/httpError.js";
import { createFileTooLargeError } from "../services/imageProcessor.js";

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 16 * BYTES_PER_KB };
const MAX_FORM_OVERHEAD_BYTES = BYTES_PER_MB;

/** Under `Connection: close`, an early reply would reset the socket before the client had read it. */
function canRefuseBeforeReading(request, maxBytes) {
  return (
    Number(request.get("Content-Length")) >
      maxBytes + MAX_FORM_OVERHEAD_BYTES &&
    request.get("Connection") !== "close"
  );
}

/** Returns middleware that sets `request.file.buffer` from the field `photo`, and `request.body` from the text fields. */
export function receivePhoto(maxBytes) {
  const parseForm = multer({
    storage: memoryStorage(),
    limits: { ...FORM_LIMITS, fileSize: maxBytes },
  }).single("photo");

  return (request, response, next) => {
    if (canRefuseBeforeReading(request, maxBytes)) {
      throw createFileTooLargeError(maxBytes);
    }
    parseForm(request, response, (error) => {
      if (error?.code === "LIMIT_FILE_SIZE") {
        next(createFileTooLargeError(maxBytes));
      } else if (error || !request.file) {
        next(
          new HttpError(
            400,
            'Send one file as multipart/form-data, in the field "photo".',
          ),
        );
      } else {
        next();
      }
    });
  };
}
