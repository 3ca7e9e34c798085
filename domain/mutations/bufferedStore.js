import { parsePath } from "../paths.js";

const matchesFilters = (document, filters) =>
  Object.entries(filters).every(([field, value]) => [value].flat().includes(document[field]));

/**
 * The store that mutation handlers read and write. Writes stay in memory until the caller takes
 * them, so a handler may read after writing inside a Firestore transaction, and a handler that
 * throws leaves nothing behind. `source` has `get` and `find`, so stores can be stacked.
 */
export const createBufferedStore = (source) => {
  const reads = new Map();
  const writes = new Map();

  const get = async (path) => {
    if (writes.has(path)) return writes.get(path);
    if (!reads.has(path)) reads.set(path, source.get(path));
    return reads.get(path);
  };

  /** Read a document that may exist before replacing it, so that its version is known. */
  const set = (path, fields) => {
    writes.set(path, { ...fields, id: parsePath(path).id, path });
  };

  /** Does nothing when the document is missing, as it is when the phone has not cached it. */
  const update = async (path, fields) => {
    const document = await get(path);
    if (document) set(path, { ...(writes.get(path) ?? document), ...fields });
  };

  /** Each filter is a value, or a list of allowed values. `filters` includes `orgId`. */
  const find = async (collection, filters) => {
    const storedDocuments = await source.find(collection, filters);
    for (const document of storedDocuments) reads.set(document.path, document);
    return [
      ...storedDocuments.filter(({ path }) => !writes.has(path)),
      ...[...writes.values()].filter(({ path }) => parsePath(path).collection === collection),
    ].filter((document) => matchesFilters(document, filters));
  };

  return {
    get,
    set,
    update,
    find,
    getWrites: () => [...writes.values()],
    getSourceVersion: async (path) => (await reads.get(path))?.version ?? 0,
  };
};
