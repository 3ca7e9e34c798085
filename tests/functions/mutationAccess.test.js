import { randomUUID } from "node:crypto";

import { COMPLETE_CHECKLIST } from "../../dev/seed/cremationChecklist.js";
import { createMutation } from "../../dev/mutations.js";
import { getHandler, MUTATION_TYPES } from "../../domain/mutations/registry.js";
import { callFunction } from "../support/backend.js";
import { createMember, createTeam } from "../support/mutations.js";

// A `documentId` that the test generates.
const ANY_ID = null;
const CODE = "FH-00123";
const ASSIGNMENT_ID = randomUUID();

// `[mutationType, documentId, changedFields]`, in an order in which each applies.
const CHANGES = [
  ["createCase", ANY_ID, { caseType: "burial", lastName: "O’Neill" }],
  ["updateCase", ANY_ID, { caseType: "cremation" }],
  ["dismissDuplicate", ANY_ID, { otherCaseId: "case2" }],
  ["updateVitals", "main", { sex: "Female" }],
  ["updateDemographics", "main", { occupation: "Teacher" }],
  ["updateIntake", "main", { pacemaker: "no" }],
  ["updateService", "main", { location: "Chapel" }],
  ["createNote", "note1", { body: "Ring returned" }],
  ["editNote", "note1", { body: "Ring returned to Claire" }],
  ["appendToNote", "note1", { appendId: "append1", body: "And the watch" }],
  ["shareNote", "note1", { isSharedWithFamily: false }],
  ["createTask", "task1", { title: "Order flowers" }],
  ["updateTask", "task1", { status: "done" }],
  ["deleteTask", "task1", {}],
  ["addContact", "contact1", { name: "Claire" }],
  ["updateContact", "contact1", { relationship: "Daughter" }],
  ["removeContact", "contact1", {}],
  ["sendMessage", "message1", { body: "Yes, there is room." }],
  ["retryMessage", "message1", {}],
  ["markAnswered", ANY_ID, { answeredAt: 1 }],
  ["assignTag", ASSIGNMENT_ID, { code: CODE, kind: "decedent", location: "Cooler" }],
  ["checkInTag", ANY_ID, { code: CODE, location: "Chapel" }],
  ["verifyIdentity", ANY_ID, { code: CODE, isMatch: true }],
  ["sendToCremation", ANY_ID, { code: CODE, ...COMPLETE_CHECKLIST }],
  [
    "receiveRemains",
    ANY_ID,
    { code: "R-1", discNumber: "1", container: "Urn", location: "Chapel" },
  ],
  [
    "releaseTag",
    ANY_ID,
    { code: "R-1", recipientName: "Claire", recipientRelationship: "Daughter" },
  ],
  ["voidScanEvent", ANY_ID, { code: CODE, voidedEventId: ASSIGNMENT_ID, reason: "Wrong tag" }],
];
const SHARED_TYPES = CHANGES.map(([mutationType]) => mutationType);
const AUTHOR_ONLY_TYPES = [
  "editNote",
  "appendToNote",
  "shareNote",
  "retryMessage",
  "voidScanEvent",
];

const caseId = randomUUID();
let orgId, owner, coworker, outsider, ownerResults;

const createChange = (mutationType, overrides) => {
  const [, documentId, changedFields] = CHANGES[SHARED_TYPES.indexOf(mutationType)];
  return {
    mutationType,
    caseId,
    documentId: documentId ?? randomUUID(),
    changedFields,
    // Higher than any stored version, so that no edit conflicts.
    baseVersion: Number.MAX_SAFE_INTEGER,
    ...overrides,
  };
};

beforeAll(async () => {
  const [team, otherTeam] = await Promise.all([createTeam(), createTeam()]);
  ({ orgId, staff: owner } = team);
  outsider = otherTeam.director;
  coworker = await createMember(orgId, { role: "staff" });
  ({ results: ownerResults } = await owner.sendBatch(
    ...SHARED_TYPES.map((mutationType) => createChange(mutationType)),
  ));
});

test("the table covers every mutation type that the server accepts", () => {
  const serverTypes = MUTATION_TYPES.filter(
    (mutationType) => !getHandler({ mutationType }).isPersonal,
  );

  expect([...SHARED_TYPES].sort()).toEqual(serverTypes.sort());
});

describe.each(SHARED_TYPES)("%s", (mutationType) => {
  test("is applied for its owner", () => {
    expect(ownerResults[SHARED_TYPES.indexOf(mutationType)]).toMatchObject({ status: "applied" });
  });

  test("is refused for a signed-out caller", async () => {
    const mutations = [createMutation(owner.id, createChange(mutationType, { orgId }))];

    await expect(callFunction("applyMutations", { mutations })).rejects.toMatchObject({
      code: "functions/unauthenticated",
    });
  });

  test("is refused for a member of another organisation", async () => {
    const result = await outsider.send(createChange(mutationType, { orgId }));

    expect(result).toMatchObject({ status: "rejected", reason: "not-member" });
  });

  test("cannot reach the case through the caller's own organisation", async () => {
    const response = await outsider.sendBatch(createChange(mutationType));

    expect(response).toMatchObject({ results: [{ status: "rejected" }], documents: [] });
  });

  test("is refused in a coworker's name", async () => {
    const result = await coworker.send(createChange(mutationType, { authorId: owner.id }));

    expect(result).toMatchObject({ status: "rejected", reason: "not-author" });
  });
});

test.each(AUTHOR_ONLY_TYPES)("%s is refused on a coworker's entry", async (mutationType) => {
  const result = await coworker.send(createChange(mutationType));

  expect(result).toMatchObject({ status: "rejected", reason: "not-author" });
});

test.each(["createNote", "sendMessage", "assignTag"])(
  "%s cannot replace a coworker's entry",
  async (mutationType) => {
    const result = await coworker.send(createChange(mutationType));

    expect(result).toMatchObject({ status: "rejected", reason: "already-exists" });
  },
);

test("a general task is refused for a member of another organisation", async () => {
  const result = await outsider.send(createChange("createTask", { orgId, caseId: null }));

  expect(result).toMatchObject({ status: "rejected", reason: "not-member" });
});
