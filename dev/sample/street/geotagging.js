// Writes the EXIF and GPano metadata that a camera would into a sharp image.

function formatCoordinate(degrees) {
  const absoluteMinutes = Math.abs(degrees) * 60;
  const seconds = Math.round((absoluteMinutes % 1) * 60 * 10_000);
  return `${Math.floor(absoluteMinutes / 60)}/1 ${Math.floor(absoluteMinutes % 60)}/1 ${seconds}/10000`;
}

/** `exifTags`, `gpsTags` and `panoramaTags` map tag names to values. Every option may be left out. */
export function addGeotags(image, { point, exifTags, gpsTags, panoramaTags }) {
  const positionTags = point && {
    GPSLatitudeRef: point.lat < 0 ? "S" : "N",
    GPSLatitude: formatCoordinate(point.lat),
    GPSLongitudeRef: point.lng < 0 ? "W" : "E",
    GPSLongitude: formatCoordinate(point.lng),
  };
  image.withExif({
    IFD2: { ...exifTags },
    IFD3: { ...positionTags, ...gpsTags },
  });
  if (panoramaTags) {
    const attributes = Object.entries({
      ProjectionType: "equirectangular",
      ...panoramaTags,
    })
      .map(([name, value]) => `GPano:${name}="${value}"`)
      .join(" ");
    image.withXmp(
      `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
        <rdf:Description xmlns:GPano="http://ns.google.com/photos/1.0/panorama/" ${attributes}/></rdf:RDF></x:xmpmeta>`,
    );
  }
  return image;
}
