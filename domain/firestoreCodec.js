// Domain code holds instants as epoch milliseconds. In Firestore, a field named `at` or ending
// in `At` is a Timestamp. The client and Admin SDKs both store a Date as a Timestamp.

const isInstantField = (name) => name === "at" || name.endsWith("At");

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]));

const encodeValue = (value, name) => {
  if (typeof value === "number" && isInstantField(name)) return new Date(value);
  if (Array.isArray(value)) return value.map((item) => encodeValue(item, ""));
  if (value && typeof value === "object") return mapValues(value, encodeValue);
  return value ?? null;
};

const decodeValue = (value) => {
  if (!value || typeof value !== "object") return value;
  if (typeof value.toMillis === "function") return Math.floor(value.toMillis());
  return Array.isArray(value) ? value.map(decodeValue) : mapValues(value, decodeValue);
};

/** `id` and `path` are the document's address, so they are not stored as fields. */
export const encodeDocument = ({ id, path, ...fields }) => mapValues(fields, encodeValue);

/** Takes a document snapshot of either SDK. Returns null when the document does not exist. */
export const decodeSnapshot = (snapshot) => {
  const fields = snapshot.data();
  return fields ? { ...decodeValue(fields), id: snapshot.id, path: snapshot.ref.path } : null;
};
