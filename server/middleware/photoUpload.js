// Receives one multipart file into memory, so a refused or interrupted upload leaves nothing on disk.

import multer, { memoryStorage } from "multer";

import { BYTES_PER_KB } from "../../constants/limits.js";
import { HttpError } from "../services/httpError.js";
import { createFileTooLargeError } from "../services/imageProcessor.js";

const FORM_LIMITS = { files: 1, fields: 20, fieldSize: 16 * BYTES_PER_KB };

/** Returns middleware that sets `request.file.buffer` from the field `photo`, and `request.body` from the text fields. */
export function receivePhoto(maxBytes) {
  const parseForm = multer({
    storage: memoryStorage(),
    limits: { ...FORM_LIMITS, fileSize: maxBytes },
  }).single("photo");

  return (request, response, next) => {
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
