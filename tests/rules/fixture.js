import { readFile } from "node:fs/promises";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  collection,
  collectionGroup,
  doc,
  query,
  serverTimestamp,
  setLogLevel,
  Timestamp,
  where,
  writeBatch,
} from "firebase/firestore";
import { getTestPorts } from "../../dev/environment.js";
import { HOST } from "../../dev/ports.js";

export const ORG_ID = "alder";
export const OTHER_ORG_ID = "birch";

const member = { orgIds: [ORG_ID], role: "staff", twoFactorEnabled: false, twoFactorVersion: 0 };

export const USERS = {
  owner: member,
  coworker: { ...member, role: "admin" },
  outsider: { ...member, orgIds: [OTHER_ORG_ID] },
  removed: { ...member, orgIds: [] },
  enrolled: { ...member, twoFactorEnabled: true, twoFactorVersion: 3 },
  reset: { ...member, twoFactorVersion: 2 },
};

/** Callers that must reach nothing of ORG_ID, as `[description, userId, claims]`. */
export const REFUSED_CALLERS = [
  ["a member of another organisation", "outsider", {}],
  ["a removed member", "removed", {}],
  ["an account without a user document", "unknown", {}],
  ["a password-only token", "enrolled", {}],
  ["a token from before a reset", "reset", { twoFactorVersion: 1 }],
  ["a token from before a reset and a new enrolment", "enrolled", { twoFactorVersion: 1 }],
];

/** Callers with full access, in the same format. */
export const ADMITTED_CALLERS = [
  ["a member", "owner", {}],
  ["a member with the current second factor", "enrolled", { twoFactorVersion: 3 }],
  ["a member who signed in again after a reset", "reset", {}],
];

export const SHARED_PATHS = [
  `organisations/${ORG_ID}/members/owner`,
  `organisations/${ORG_ID}/tasks/task1`,
  "cases/case1",
  "cases/case1/vitals/main",
  "cases/case1/demographics/main",
  "cases/case1/service/main",
  "cases/case1/intake/main",
  "cases/case1/notes/note1",
  "cases/case1/tasks/task1",
  "cases/case1/family/contact1",
  "cases/case1/messages/message1",
  "cases/case1/auditEvents/event1",
  "tags/tag1",
  "scanEvents/event1",
];

export const SERVER_ONLY_PATHS = [
  "totpSecrets/owner",
  "mutationResults/mutation1",
  "portalRetries/retry1",
  `organisations/${ORG_ID}/counters/2027`,
];

const PERSONAL_FIELDS = {
  notifications: { kind: "mention", targetPath: "cases/case1/notes", read: false },
  pins: { caseId: "case1", pinnedAt: Timestamp.fromMillis(0), isDeleted: false },
  readMarkers: { caseId: "case1", readNoteCount: 2 },
  preferences: { mutedKinds: ["task"] },
};

export const PERSONAL_COLLECTIONS = Object.keys(PERSONAL_FIELDS);

const createSyncFields = () => ({ orgId: ORG_ID, version: 1, updatedAt: serverTimestamp() });

export const getPersonalPath = (name, userId) =>
  `${name}/${userId}_${name === "preferences" ? ORG_ID : "case1"}`;

export const createPersonalData = (name, userId) => ({
  ...createSyncFields(),
  ...PERSONAL_FIELDS[name],
  userId,
});

/** Returns the query by which the phone reads the collection that holds `path`. */
export const createSharedQuery = (firestore, path) => {
  const segments = path.split("/");
  const name = segments.at(-2);
  const source =
    segments.length > 2 ? collectionGroup(firestore, name) : collection(firestore, name);
  return query(source, where("orgId", "==", ORG_ID));
};

export const createPersonalQuery = (firestore, name, userId) =>
  query(collection(firestore, name), where("orgId", "==", ORG_ID), where("userId", "==", userId));

const writeFixture = (firestore) => {
  const batch = writeBatch(firestore);
  batch.set(doc(firestore, "organisations", ORG_ID), { name: "Alder Creek", plan: "standard" });
  for (const path of [...SHARED_PATHS, ...SERVER_ONLY_PATHS]) {
    batch.set(doc(firestore, path), { ...createSyncFields(), authorId: "owner" });
  }
  for (const [userId, user] of Object.entries(USERS)) {
    batch.set(doc(firestore, "users", userId), user);
    for (const name of PERSONAL_COLLECTIONS) {
      batch.set(doc(firestore, getPersonalPath(name, userId)), createPersonalData(name, userId));
    }
  }
  return batch.commit();
};

/**
 * Registers hooks that load the rules and the fixture into the project `projectId`, where no
 * function is triggered. Returns `connect(userId, claims)`; without a `userId` it is signed out.
 */
export const setUpRulesFixture = (projectId) => {
  let environment;
  const clientsByCaller = new Map();

  beforeAll(async () => {
    // The SDK logs every refused write, and refusals are what these tests expect.
    setLogLevel("silent");
    const rules = await readFile("firestore.rules", "utf8");
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: HOST, port: getTestPorts().firestore, rules },
    });
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled((context) => writeFixture(context.firestore()));
  });

  afterAll(() => environment.cleanup());

  return (userId, claims = {}) => {
    const key = JSON.stringify([userId, claims]);
    if (!clientsByCaller.has(key)) {
      const context = userId
        ? environment.authenticatedContext(userId, claims)
        : environment.unauthenticatedContext();
      clientsByCaller.set(key, context.firestore());
    }
    return clientsByCaller.get(key);
  };
};
