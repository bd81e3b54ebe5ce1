// Derives the links between street images from their positions.
//
// The clearance of a link at one end is the smallest angle between the link and any nearer image.
// Links are symmetric. Both thresholds are below 60 degrees, so an image that blocks a link is nearer
// to both of its ends: the links contain the minimum spanning tree, and no image is disconnected.

import { MAX_STEP_METERS } from "../constants/street.js";
import { getBearingDegrees, getDistanceMeters, getTurnDegrees } from "./geo.js";

// Required at both ends, so that no two arrows of an image point the same way.
const MIN_CLEARANCE_DEGREES = 25;
// Required at one end, unless the link continues a straight line. Removes links that cut a corner.
const FULL_CLEARANCE_DEGREES = 58;
const MIN_STRAIGHT_ANGLE_DEGREES = 165;

// A link depends on the images within one step of each of its ends.
export const LINK_CONTEXT_METERS = 2 * MAX_STEP_METERS;

function getAngleDegrees(first, second) {
  return Math.abs(getTurnDegrees(first.bearing, second.bearing));
}

/** Orders images on one coordinate: panoramas first, then known headings, then the newest. */
function compareImages(first, second) {
  return (
    (second.kind === "panorama") - (first.kind === "panorama") ||
    (second.heading !== null) - (first.heading !== null) ||
    new Date(second.capturedAt) - new Date(first.capturedAt) ||
    (first.id < second.id ? -1 : 1)
  );
}

function getPositionKey({ lat, lng }) {
  return `${lat},${lng}`;
}

function groupByPosition(images) {
  const groupByKey = new Map();
  for (const image of images) {
    const key = getPositionKey(image);
    groupByKey.set(key, [...(groupByKey.get(key) ?? []), image]);
  }
  groupByKey.forEach((group) => group.sort(compareImages));
  return groupByKey;
}

/**
 * Returns `{ getPrimaryImage, getNeighbors }` for members of `images`; links are computed on demand.
 * Images on one coordinate are linked in a chain, and the primary one carries the links to the street.
 */
export function createStreetGraph(images) {
  const groupByKey = groupByPosition(images);
  const primaryImages = [...groupByKey.values()].map(([image]) => image);
  const candidatesByImage = new Map();

  function getCandidates(origin) {
    if (!candidatesByImage.has(origin)) {
      const candidates = [];
      for (const image of primaryImages) {
        const meters = getDistanceMeters(origin, image);
        if (image !== origin && meters <= MAX_STEP_METERS) {
          const bearing = getBearingDegrees(origin, image);
          candidates.push({ image, meters, bearing });
        }
      }
      candidatesByImage.set(origin, candidates);
    }
    return candidatesByImage.get(origin);
  }

  function hasClearance(origin, link, degrees) {
    return getCandidates(origin).every(
      (other) =>
        other.meters >= link.meters || getAngleDegrees(link, other) >= degrees,
    );
  }

  function followsStreet(origin, link) {
    return (
      hasClearance(origin, link, FULL_CLEARANCE_DEGREES) ||
      getCandidates(origin).some(
        (other) => getAngleDegrees(link, other) >= MIN_STRAIGHT_ANGLE_DEGREES,
      )
    );
  }

  function isLinked(origin, link) {
    if (!hasClearance(origin, link, MIN_CLEARANCE_DEGREES)) {
      return false;
    }
    const reverseLink = getCandidates(link.image).find(
      ({ image }) => image === origin,
    );
    return (
      hasClearance(link.image, reverseLink, MIN_CLEARANCE_DEGREES) &&
      (followsStreet(origin, link) || followsStreet(link.image, reverseLink))
    );
  }

  function getPrimaryImage(image) {
    return groupByKey.get(getPositionKey(image))[0];
  }

  function getNeighbors(image) {
    const group = groupByKey.get(getPositionKey(image));
    const index = group.indexOf(image);
    const chainNeighbors = [group[index - 1], group[index + 1]].filter(Boolean);
    if (index > 0) {
      return chainNeighbors;
    }
    const streetNeighbors = getCandidates(image)
      .filter((link) => isLinked(image, link))
      .map((link) => link.image);
    return [...streetNeighbors, ...chainNeighbors];
  }

  return { getPrimaryImage, getNeighbors };
}
