// Worker thread that decodes the HEIC bytes in `workerData` to RGBA. The decoder blocks for seconds.

import { parentPort, workerData } from "node:worker_threads";

import decodeHeic from "heic-decode";

const BOX_HEADER_BYTES = 8;
const EXTENDED_SIZE_MARKER = 1;

/** libheif decodes missing tiles as blank, so a truncated file shows only in the size of its `mdat` box. */
function isTruncated(buffer) {
  let offset = 0;
  while (offset + 2 * BOX_HEADER_BYTES <= buffer.length) {
    const type = buffer.toString(
      "latin1",
      offset + 4,
      offset + BOX_HEADER_BYTES,
    );
    let size = buffer.readUInt32BE(offset);
    if (size === EXTENDED_SIZE_MARKER) {
      size = Number(buffer.readBigUInt64BE(offset + BOX_HEADER_BYTES));
    }
    if (size < BOX_HEADER_BYTES) {
      // A size of 0 means that the box extends to the end of the file.
      return false;
    }
    offset += size;
    if (type === "mdat" && offset > buffer.length) {
      return true;
    }
  }
  return false;
}

if (isTruncated(Buffer.from(workerData))) {
  throw new Error("The HEIC file ends inside its mdat box.");
}
const image = await decodeHeic({ buffer: workerData });
parentPort.postMessage(image, [image.data.buffer]);
