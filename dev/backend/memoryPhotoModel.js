// The photo model on a Map from path to the time of last use.

export function createMemoryPhotoModel({ photos, listings, events }) {
  return {
    async insertPhoto(path) {
      photos.set(path, new Date());
    },

    async deleteUnusedPhotos(cutoff) {
      const usedPaths = new Set(
        [...listings.values(), ...events.values()].flatMap((row) => row.photos),
      );
      const unusedPaths = [...photos.keys()].filter(
        (path) => photos.get(path) < cutoff && !usedPaths.has(path),
      );
      unusedPaths.forEach((path) => photos.delete(path));
      return unusedPaths;
    },
  };
}
