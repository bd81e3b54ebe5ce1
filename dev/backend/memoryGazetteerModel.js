// The in-memory counterpart of the gazetteer model.

export function createMemoryGazetteerModel() {
  const entriesById = new Map();
  let latestRevision = 0;

  return {
    async upsertEntries(entries) {
      latestRevision += 1;
      for (const entry of entries) {
        // Deleting first keeps the Map in ascending revision.
        entriesById.delete(entry.id);
        entriesById.set(entry.id, { ...entry, revision: latestRevision });
      }
    },

    async listEntriesAfter(revision) {
      return [...entriesById.values()].filter(
        (entry) => entry.revision > revision,
      );
    },
  };
}
