import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import { normalizeTagCode } from "../tagCode.js";

// No 0, O, 1, I, L, 2, Z, 5, S, U or V, which are confused in handwriting.
const GENERATED_CODE_ALPHABET = "346789ABCDEFGHJKMNPQRTWXY";
export const GENERATED_CODE_LENGTH = 6;
const MAX_DISPLAYED_CODE_LENGTH = 32;

/** The id is a hash, because a code may hold "/" and exceed the length of a document id. */
export const getTagPath = (orgId, code) =>
  `tags/${bytesToHex(sha256(utf8ToBytes(`${orgId}/${normalizeTagCode(code)}`)))}`;

export const getScanEventPath = (eventId) => `scanEvents/${eventId}`;

/** Returns a code with one character per random byte. */
export const encodeGeneratedCode = (bytes) =>
  Array.from(bytes, (byte) => GENERATED_CODE_ALPHABET[byte % GENERATED_CODE_ALPHABET.length]).join(
    "",
  );

/** Shortens a long code, such as a URL, in the middle. */
export const formatTagCode = (code) => {
  const characters = [...code];
  if (characters.length <= MAX_DISPLAYED_CODE_LENGTH) return code;
  const partLength = MAX_DISPLAYED_CODE_LENGTH / 2;
  return [...characters.slice(0, partLength), "…", ...characters.slice(-partLength)].join("");
};

// The functions below take a tag or a scan event, which repeats what its tag was on.

export const isOnBody = ({ kind, isCrematedRemains }) => kind === "decedent" && !isCrematedRemains;

/** Returns "Decedent", "Cremated remains" or the item's label. */
export const describeTag = ({ kind, isCrematedRemains, label }) => {
  if (kind === "item") return label;
  return isCrematedRemains ? "Cremated remains" : "Decedent";
};

export const getTagIcon = ({ kind, isCrematedRemains }) => {
  if (kind === "item") return "ring";
  return isCrematedRemains ? "archive-outline" : "account-outline";
};

/** What is tracked within a case. Several tags on one body share a key, so they move together. */
export const getSubjectKey = (tag) => (isOnBody(tag) ? "body" : tag.assignmentId);

/** Returns where the tag's subject is: "Cooler A", "Released to Claire O’Neill". */
export const describeWhereabouts = ({ status, lastLocation, releasedTo }) => {
  if (status === "released") return `Released to ${releasedTo}`;
  if (status === "sentToCremation") return `Sent to cremation at ${lastLocation}`;
  return status === "cremated" ? "Cremated" : lastLocation;
};

/** An item's tag identifies the item, not the person. `tag` is null for an unknown code. */
export const isIdentityMatch = (tag, caseId) => tag?.caseId === caseId && tag.kind === "decedent";

export const isCremationMatch = (tag, caseId) => tag?.caseId === caseId && isOnBody(tag);

const getTagRank = (tag) => {
  if (tag.kind === "item") return 2;
  return tag.isCrematedRemains ? 1 : 0;
};

/** The decedent, then cremated remains, then items in the order they were tagged. */
export const sortTags = (tags) =>
  [...tags].sort(
    (first, second) =>
      getTagRank(first) - getTagRank(second) || first.assignedAt - second.assignedAt,
  );
