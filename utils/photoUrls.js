// The naming of uploaded photos. Each has a full-size file and a card-size file beside it.

const PHOTO_URL_PATTERN = /\/media\/(photos\/[\da-f]{32}\.webp)$/;

/** Returns the path of an uploaded photo inside the media directory, or null for any other URL. */
export function getPhotoPath(url) {
  return PHOTO_URL_PATTERN.exec(url)?.[1] ?? null;
}

/** Maps the URL or path of a full-size photo to that of its card size. */
export function getCardPhotoUrl(url) {
  return url.replace(/\.webp$/, "-card.webp");
}
