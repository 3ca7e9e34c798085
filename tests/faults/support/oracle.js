import { dequal } from "dequal";

// Compares what the devices confirmed with what the server holds. It imports no product code: it
// only traces each unique value through the documents and the audit events.

/**
 * - `additions`: the text of each note and append, the location of each scan, each new last name.
 * - `edits`: by value, `{ caseId, field, value, baseValue, resolution }`. `baseValue` is the value
 *   that the author last agreed to replace, and `resolution` their last choice in a conflict.
 */
export const createLedger = () => ({
  additions: [],
  edits: new Map(),
  conflicts: [],
  rejections: [],
  killCount: 0,
  cutCount: 0,
});

const createFinding = (kind, description) => ({ kind, description });

const checkCount = (subject, count, expectedCount) => {
  if (count === expectedCount) return [];
  const kind = count < expectedCount ? "lost" : "duplicated";
  return [createFinding(kind, `${subject}: found ${count}, expected ${expectedCount}`)];
};

const checkAdditions = ({ additions }, { notes, scanEvents, cases }) => {
  const storedValues = [
    ...notes.flatMap(({ body }) => body.split("\n\n")),
    ...scanEvents.map(({ location }) => location),
    ...cases.map(({ lastName }) => lastName),
  ];
  return additions.flatMap((value) =>
    checkCount(`Value ${value}`, storedValues.filter((stored) => stored === value).length, 1),
  );
};

/** An edit applies once, over the value that its author saw, and stays until another replaces it. */
const checkEdit = ({ caseId, field, value, baseValue, resolution }, changes, vitals) => {
  const applications = changes.filter(({ to }) => to === value);
  if (resolution === "abandoned" || applications.length !== 1) {
    return checkCount(`Edit ${value}`, applications.length, resolution === "abandoned" ? 0 : 1);
  }
  const [{ from }] = applications;
  if (from === value) return [createFinding("duplicated", `Edit ${value} replaced itself`)];
  if (from !== baseValue) {
    return [createFinding("lost", `Edit ${value} replaced ${from}, which its author never saw`)];
  }
  const isCurrent = vitals.some((record) => record.caseId === caseId && record[field] === value);
  const successorCount = changes.filter((change) => change.from === value).length;
  return checkCount(`Successors of edit ${value}`, successorCount + Number(isCurrent), 1);
};

const checkEdits = ({ edits }, { auditEvents, vitals }) => {
  const changes = auditEvents.flatMap((event) => event.changes);
  return [...edits.values()].flatMap((edit) => checkEdit(edit, changes, vitals));
};

const writesVitals = ({ mutationType }) => ["createCase", "updateVitals"].includes(mutationType);

// The case document does not repeat the county of death, so an edit to it alone leaves it unwritten.
const writesCase = ({ mutationType, changes }) =>
  mutationType !== "updateVitals" || changes.some(({ field }) => field !== "countyOfDeath");

// A second application overwrites its own audit event, and may change no value. The version counts it.
const checkVersions = ({ cases, vitals, auditEvents }) =>
  cases.flatMap(({ id, version }) => {
    const events = auditEvents.filter(({ caseId }) => caseId === id);
    const vitalsVersion = vitals.find(({ caseId }) => caseId === id).version;
    return [
      ...checkCount(`Versions of case ${id}`, version, events.filter(writesCase).length),
      ...checkCount(`Versions of vitals ${id}`, vitalsVersion, events.filter(writesVitals).length),
    ];
  });

// Every operation is valid, so a rejection is a replay that was taken for a new entry, or a loss.
const checkRejections = ({ rejections }) =>
  rejections.map(({ mutation, result }) =>
    createFinding(
      result.reason === "already-exists" ? "duplicated" : "lost",
      `${mutation.mutationType} ${mutation.id} was rejected: ${result.reason}`,
    ),
  );

// An author can edit a field while its conflict is open, and then keep the earlier value too.
// That is the one way to have two values of one's own to choose from.
const checkSelfConflicts = ({ conflicts, edits }) =>
  conflicts
    .filter(({ isWithSelf, serverValue }) => isWithSelf && !edits.get(serverValue)?.resolution)
    .map(({ value }) => createFinding("duplicated", `Edit ${value} conflicted with its author`));

/** `server` holds the documents by collection. Returns `[{ kind, description }]`. */
export const checkLedger = (ledger, server) => [
  ...checkAdditions(ledger, server),
  ...checkEdits(ledger, server),
  ...checkVersions(server),
  ...checkRejections(ledger),
  ...checkSelfConflicts(ledger),
];

// Under Jest, a child process's objects come from another realm, which dequal tells apart.
const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

// The author's phone dates a document by the request's receipt, and the server by its commit.
const indexByPath = (documents) =>
  new Map(documents.map(({ updatedAt, ...document }) => [document.path, copyAsJson(document)]));

/** Returns a "lost" finding for each document that differs between a cache and the server. */
export const checkCache = (cachedDocuments, serverDocuments) => {
  const [cached, server] = [cachedDocuments, serverDocuments].map(indexByPath);
  return [...new Set([...cached.keys(), ...server.keys()])]
    .filter((path) => !dequal(cached.get(path), server.get(path)))
    .map((path) => createFinding("lost", `The cached ${path} differs from the server's`));
};
