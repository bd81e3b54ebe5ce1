// References to OpenStreetMap elements, in the form "node/123".

const OSM_REF_PATTERN =
  /^(?:(?:https?:\/\/)?(?:www\.)?(?:openstreetmap|osm)\.org\/)?(node|way|relation)[\s/]+([1-9]\d{0,14})(?:[/?#]\S*)?$/i;

/** Returns "type/id" from a reference or an openstreetmap.org link, or null if `text` is neither. */
export function parseOsmRef(text) {
  const match = OSM_REF_PATTERN.exec(text.trim());
  return match && `${match[1].toLowerCase()}/${match[2]}`;
}
