// Reads a street photo's position, heading, date and projection from EXIF and GPano.

import ExifReader from "exifreader";

import { parseCityDateTime } from "../../../utils/cityTime.js";
import { getDeclinationDegrees } from "../../../utils/declination.js";
import { INSTANT_SCHEMA } from "../../../utils/fieldSchemas.js";

// About 1 cm.
const COORDINATE_DECIMALS = 7;

/** Reads an XMP string, an EXIF integer or an EXIF rational. Returns null unless it is finite. */
function readNumber(tag) {
  const number = Array.isArray(tag?.value)
    ? tag.value[0] / tag.value[1]
    : Number.parseFloat(tag?.value);
  return Number.isFinite(number) ? number : null;
}

function readPixelCount(tag) {
  const pixelCount = Number.parseInt(tag?.value, 10);
  return Number.isSafeInteger(pixelCount) ? pixelCount : null;
}

function readPosition({ Latitude: lat, Longitude: lng }) {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180
    ? {
        lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
        lng: Number(lng.toFixed(COORDINATE_DECIMALS)),
      }
    : null;
}

// A time without an offset is city time. Some cameras write ISO 8601 in place of the EXIF form.
function readCapturedAt(exif, xmp) {
  const offset = exif.OffsetTimeOriginal?.description ?? "";
  const originalText = exif.DateTimeOriginal?.description;
  const instant = [
    originalText && originalText + offset,
    originalText,
    exif.DateTimeDigitized?.description,
    xmp.DateTimeOriginal?.description,
    xmp.FirstPhotoDate?.description,
  ]
    .filter((text) => /^\d{4}[:-]\d\d[:-]\d\d/.test(text))
    .map((text) => text.replace(/^(\d+):(\d+):/, "$1-$2-").replace(" ", "T"))
    .map((text) => INSTANT_SCHEMA.safeParse(parseCityDateTime(text).toISO()))
    .find(({ success }) => success);
  return instant ? new Date(instant.data) : null;
}

function readHeading(exif, xmp, position, capturedAt) {
  const poseHeading = readNumber(xmp.PoseHeadingDegrees);
  const direction = readNumber(exif.GPSImgDirection);
  if (poseHeading !== null || direction === null) {
    return poseHeading;
  }
  return exif.GPSImgDirectionRef?.value[0] === "M" && position
    ? direction + getDeclinationDegrees(position, capturedAt ?? new Date())
    : direction;
}

function readPanorama(xmp) {
  if (xmp.ProjectionType?.description.toLowerCase() !== "equirectangular") {
    return null;
  }
  return {
    fullWidth: readPixelCount(xmp.FullPanoWidthPixels),
    croppedWidth: readPixelCount(xmp.CroppedAreaImageWidthPixels),
    croppedLeft: readPixelCount(xmp.CroppedAreaLeftPixels),
    croppedTop: readPixelCount(xmp.CroppedAreaTopPixels),
    pitchDegrees: readNumber(xmp.PosePitchDegrees),
    rollDegrees: readNumber(xmp.PoseRollDegrees),
  };
}

/** Each value is null when the photo does not record it. `positionOverride` replaces the photo's own. */
export async function readPhotoMetadata(buffer, positionOverride) {
  // `async` lets the reader inflate the compressed metadata chunks of a PNG.
  const {
    exif = {},
    xmp = {},
    gps = {},
  } = await ExifReader.load(buffer, { expanded: true, async: true });
  const position = positionOverride ?? readPosition(gps);
  const capturedAt = readCapturedAt(exif, xmp);
  return {
    position,
    capturedAt,
    heading: readHeading(exif, xmp, position, capturedAt),
    panorama: readPanorama(xmp),
    focalLengthMillimeters: readNumber(exif.FocalLengthIn35mmFilm),
  };
}
