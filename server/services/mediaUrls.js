// Maps stored media paths to public URLs.

/** Commands have no `settings.publicUrl` and get a root-relative URL. */
export function getMediaUrl(settings, mediaPath) {
  return `${settings.publicUrl ?? ""}/media/${mediaPath}`;
}
