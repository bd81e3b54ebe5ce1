// Worker thread that decodes the HEIC bytes in `workerData` to RGBA. The decoder blocks for seconds.

import { parentPort, workerData } from "node:worker_threads";

import decodeHeic from "heic-decode";

const image = await decodeHeic({ buffer: workerData });
parentPort.postMessage(image, [image.data.buffer]);
