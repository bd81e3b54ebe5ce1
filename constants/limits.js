// Size and count limits. The server enforces them and the app names them.

export const BYTES_PER_KB = 1024;
export const BYTES_PER_MB = 1024 * BYTES_PER_KB;

export const MAX_JSON_BODY_BYTES = 256 * BYTES_PER_KB;
export const MAX_PHOTO_BYTES = 25 * BYTES_PER_MB;
export const MAX_PHOTO_PIXELS = 110_000_000;
export const MAX_PHOTOS_PER_ENTRY = 10;
export const MAX_STREET_PHOTO_BYTES = 60 * BYTES_PER_MB;
export const MAX_STREET_PHOTO_PIXELS = 135_000_000;
export const MAX_IMPORT_FILE_BYTES = 100 * BYTES_PER_MB;
export const MAX_QUERY_LENGTH = 200;
export const MAX_BOOKMARKS_PER_ACCOUNT = 2000;
export const MAX_STATUS_CHANGE_ENTRIES = 2000;
